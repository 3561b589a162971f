import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../stand-ins/service';

/** Returns `port` if it is free on loopback, or a free port for 0. Rejects when it is in use. */
export async function checkFreePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address');
  return address.port;
}
