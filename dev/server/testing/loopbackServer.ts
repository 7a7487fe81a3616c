import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '@fernlark/dev/emulatorSettings';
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
