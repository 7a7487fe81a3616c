import { createServer } from 'node:http';
import { listenOnLoopback } from './loopbackServer';

export interface MockResponse {
  status?: number;
  body?: object;
}

/** Starts a loopback JSON server for the current test. `requests` collects "METHOD /path" of each call. */
export async function startMockStore(getResponse: (requestLine: string) => MockResponse) {
  const requests: string[] = [];
  const url = await listenOnLoopback(
    createServer((request, response) => {
      const requestLine = `${request.method} ${request.url}`;
      requests.push(requestLine);
      const { status = 200, body = {} } = getResponse(requestLine);
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    }),
  );
  return { url, requests };
}
