import { ApiError } from '@fernlark/functions/src/apiError';
import type { ZodType } from 'zod';

/** Validates `value`, or throws `invalid_request`. The message names `inputName` and each invalid field. */
function parseInput<Value>(schema: ZodType<Value>, value: unknown, inputName: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${[inputName, ...issue.path].join('.')}: ${issue.message}`,
  );
  throw new ApiError('invalid_request', problems.slice(0, 3).join('; '));
}

export function parseJsonInput<Value>(schema: ZodType<Value>, json: string, inputName: string): Value {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new ApiError('invalid_request', `${inputName} is not valid JSON.`);
  }
  return parseInput(schema, value, inputName);
}

export function assertSizeLimit(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new ApiError(
      'payload_too_large',
      `The input has ${byteCount} bytes; the limit is ${maxByteCount}.`,
    );
  }
}
