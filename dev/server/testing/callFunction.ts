import { errorResponseSchema } from '@fernlark/contract';
import { getFunctionsEmulatorUrl, LOOPBACK_HOST } from '@fernlark/dev/emulatorSettings';
import type { FunctionName } from '@fernlark/functions/src/http/endpoints';

export interface CallOptions {
  idToken?: string;
  method?: string;
  /** Bytes are sent as they are, and any other value as JSON. */
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function sendRequest(url: string, { idToken, method = 'POST', body, headers, signal }: CallOptions) {
  const isBinary = body instanceof Uint8Array;
  return fetch(url, {
    method,
    signal,
    body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
    headers: {
      'content-type': isBinary ? 'application/octet-stream' : 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
      ...headers,
    },
  });
}

/** Calls a function in the Functions emulator. */
export function callFunction(functionName: FunctionName, options: CallOptions): Promise<Response> {
  return sendRequest(`${getFunctionsEmulatorUrl(LOOPBACK_HOST)}/${functionName}`, options);
}

export async function readErrorResponse(response: Response) {
  return { status: response.status, code: errorResponseSchema.parse(await response.json()).error.code };
}
