import type { ErrorCode, ErrorResponse } from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import type { Response } from 'express';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_media: 400,
  media_too_short: 400,
  media_too_long: 400,
  unauthorized: 401,
  not_entitled: 403,
  method_not_allowed: 405,
  payload_too_large: 413,
  rate_limited: 429,
  internal: 500,
  model_unavailable: 503,
  store_unavailable: 503,
};

/** Logs the type and the stack frames. A library's `message` and `cause` can quote the request. */
function logUnexpectedError(error: unknown): void {
  const { name, stack } = error instanceof Error ? error : { name: typeof error, stack: undefined };
  const stackFrames = stack?.split('\n').filter((line) => line.startsWith('    at '));
  logger.error(`Unexpected ${name}.`, { stackFrames });
}

export function sendErrorResponse(response: Response, error: unknown): void {
  const { code, message } =
    error instanceof ApiError ? error : new ApiError('internal', 'The request failed on the server.');
  const status = STATUS_BY_ERROR_CODE[code];
  if (!(error instanceof ApiError)) logUnexpectedError(error);
  else if (status >= 500) logger.error(`${code}: ${message}`);
  response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
}
