import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { type Address, listen, shutDown } from './listen';

/** Serves the browser build in `folder`. Every route of the app is its one page. */
export async function serveConsole(
  folder: string,
  address: Address = {},
): Promise<{ port: number; close(): Promise<void> }> {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new Error('The browser console has not been built. Run: npm run export:web');
  }
  const server = createServer(sirv(folder, { single: true, etag: true, maxAge: 0 }));
  return { port: await listen(server, address), close: () => shutDown(server) };
}
