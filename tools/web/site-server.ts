import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const HOST = '127.0.0.1';

/** Serves an exported web build as a host should. Port 0 takes any free one. */
export async function serveSite(folder: string, port = 0) {
  const files = sirv(folder, {
    single: true,
    etag: true,
    setHeaders(response, path) {
      const namedByHash = /^\/(_expo\/static|assets)\//.test(path);
      response.setHeader('Cache-Control', namedByHash ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  const server = createServer(files).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
