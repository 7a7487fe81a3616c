import { randomUUID } from 'node:crypto';
import { http, type HttpFunction } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import type { HttpsFunction } from 'firebase-functions/https';
import { listenOnLoopback } from './loopbackServer';

/** Serves `handler` in this process through the Functions Framework, which is the server of a deployment. */
export function serveFunction(
  handler: (...parameters: Parameters<HttpsFunction>) => unknown,
): Promise<string> {
  const functionName = `function-${randomUUID()}`;
  http(functionName, handler as HttpFunction);
  return listenOnLoopback(getTestServer(functionName));
}
