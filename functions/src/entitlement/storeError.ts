import { ApiError } from '@fernlark/functions/src/apiError';
import { z } from 'zod';

const httpErrorSchema = z.object({ httpStatusCode: z.number().optional(), status: z.number().optional() });

/** Reads the HTTP status from an error of Apple's client (`httpStatusCode`) or Google's (`status`). */
export function getHttpStatus(error: unknown): number | undefined {
  const httpError = httpErrorSchema.safeParse(error).data;
  return httpError?.httpStatusCode ?? httpError?.status;
}

/** Drops the message and the cause of `error`: they quote the request URL, which holds the purchase token. */
export function createStoreUnavailableError(store: string, error: unknown): ApiError {
  const errorType = error instanceof Error ? error.name : typeof error;
  return new ApiError(
    'store_unavailable',
    `The ${store} store request failed (${errorType}, status ${getHttpStatus(error) ?? 'none'}).`,
  );
}
