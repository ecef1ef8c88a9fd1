import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 4173);

if (!existsSync('dist/index.html')) {
  console.error('There is no web build in dist/. Run `npm run build` first.');
  process.exit(1);
}

const files = sirv('dist', {
  single: true,
  etag: true,
  setHeaders(response, path) {
    const namedByHash = /^\/(_expo\/static|assets)\//.test(path);
    response.setHeader('Cache-Control', namedByHash ? 'max-age=31536000, immutable' : 'no-cache');
  },
});

createServer(files).listen(port, HOST, () => console.log(`Serving http://${HOST}:${port}`));
