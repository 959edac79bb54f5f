import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Listens on loopback, by default on any free port, and returns "host:port". */
export async function listen(server: Server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}
