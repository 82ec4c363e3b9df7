import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface IStaticServer {
  url: string;
  close: () => void;
}

/** Serves a folder on this machine only, falling back to its index.html. Port 0 takes a free one. */
export const serveFolder = async (folder: string, port: number = 0): Promise<IStaticServer> => {
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections()
  };
};
