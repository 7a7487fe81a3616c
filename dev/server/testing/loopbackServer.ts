import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '@fernlark/dev/emulatorSettings';
import { http, type HttpFunction } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import type { HttpsFunction } from 'firebase-functions/https';
import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the current test ends, and returns the server's URL. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

/** Serves `handler` in this process through the Functions Framework, which is the server of a deployment. */
export function serveFunction(
  handler: (...parameters: Parameters<HttpsFunction>) => unknown,
): Promise<string> {
  const functionName = `function-${randomUUID()}`;
  http(functionName, handler as HttpFunction);
  return listenOnLoopback(getTestServer(functionName));
}
