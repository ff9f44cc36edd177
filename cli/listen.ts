import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface Address {
  /** 0, the default, takes any free port. */
  port?: number;
  host?: string;
}

/** Resolves with the port. */
export async function listen(server: Server, { port = 0, host }: Address): Promise<number> {
  try {
    // Node takes an empty host to mean every interface.
    await once(server.listen(port, host?.trim() || LOOPBACK), 'listening');
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason =
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Choose another with --port.`
        : `Cannot listen there: ${message}`;
    throw new Error(reason, { cause });
  }
  return (server.address() as AddressInfo).port;
}

export async function shutDown(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}
