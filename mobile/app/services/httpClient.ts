import { errorResponseSchema, REQUEST_TIMEOUT_MS, type ErrorCode } from '@fernlark/contract';
import type { FailureReason } from '@fernlark/mobile/app/datatypes/find';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import type { z } from 'zod';

export type ApiResult<Value> =
  { ok: true; value: Value } | { ok: false; reason: FailureReason | 'cancelled' };

export interface ApiRequest<Value> {
  functionName: string;
  /** A request without a body is sent as GET. */
  body?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
  responseSchema: z.ZodType<Value>;
  signal?: AbortSignal;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

const FAILURE_REASONS: Record<ErrorCode, FailureReason> = {
  invalid_request: 'server',
  invalid_media: 'invalidMedia',
  media_too_short: 'invalidMedia',
  media_too_long: 'invalidMedia',
  payload_too_large: 'invalidMedia',
  unauthorized: 'unauthorized',
  not_entitled: 'notEntitled',
  method_not_allowed: 'server',
  rate_limited: 'rateLimited',
  internal: 'server',
  model_unavailable: 'server',
  store_unavailable: 'server',
};

export function createJsonBody(value: unknown): Pick<ApiRequest<unknown>, 'body' | 'headers'> {
  return { body: JSON.stringify(value), headers: { 'content-type': 'application/json' } };
}

/** Sends authorised requests to the functions. Every outcome is an `ApiResult`; nothing rejects. */
export function createHttpClient({
  functionsUrl,
  authSession,
}: Pick<AppDependencies, 'functionsUrl' | 'authSession'>) {
  let isTokenRejected = false;

  async function fetchResult<Value>(
    request: ApiRequest<Value>,
    signal: AbortSignal,
  ): Promise<ApiResult<Value>> {
    const idToken = await authSession.getIdToken(isTokenRejected);
    const response = await fetch(`${functionsUrl}/${request.functionName}`, {
      method: request.body === undefined ? 'GET' : 'POST',
      headers: { ...request.headers, authorization: `Bearer ${idToken}` },
      body: request.body,
      signal,
    });
    isTokenRejected = response.status === 401 || response.status === 403;
    // A proxy or the hosting platform can answer with a body that is not JSON.
    const json: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      const code = errorResponseSchema.safeParse(json).data?.error.code;
      return { ok: false, reason: code ? FAILURE_REASONS[code] : 'server' };
    }
    const parsed = request.responseSchema.safeParse(json);
    return parsed.success ? { ok: true, value: parsed.data } : { ok: false, reason: 'server' };
  }

  return {
    /** The timeout and `signal` also cover the sign-in, which cannot be aborted itself. */
    sendRequest: <Value>(request: ApiRequest<Value>) =>
      new Promise<ApiResult<Value>>((resolve) => {
        const controller = new AbortController();
        const timer = setTimeout(() => abortRequest('timeout'), REQUEST_TIMEOUT_MS);

        function settleRequest(result: ApiResult<Value>): void {
          clearTimeout(timer);
          resolve(result);
        }

        function abortRequest(reason: 'timeout' | 'cancelled'): void {
          settleRequest({ ok: false, reason });
          controller.abort();
        }

        if (request.signal?.aborted) return abortRequest('cancelled');
        request.signal?.addEventListener('abort', () => abortRequest('cancelled'));
        fetchResult(request, controller.signal).then(settleRequest, () =>
          settleRequest({ ok: false, reason: 'offline' }),
        );
      }),
  };
}
