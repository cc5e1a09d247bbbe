import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface PreviewServer {
  origin: string;
  close: () => void;
}

/** Serves the preview that is built in dev/dist, on a free port. */
export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv('dev/dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://localhost:${port}`, close: () => server.close() };
}
