import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_media',
  'media_too_short',
  'media_too_long',
  'unauthorized',
  'not_entitled',
  'method_not_allowed',
  'payload_too_large',
  'rate_limited',
  'internal',
  'model_unavailable',
  'store_unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
