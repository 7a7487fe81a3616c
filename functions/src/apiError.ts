import type { ErrorCode } from '@fernlark/contract';

/** A failure whose `code` and `message` are returned to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }
}
