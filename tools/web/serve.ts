import { existsSync } from 'node:fs';

import { serveSite } from './site-server';

if (!existsSync('dist/index.html')) {
  console.error('There is no web build in dist/. Run `npm run build` first.');
  process.exit(1);
}

void serveSite('dist', Number(process.env.PORT ?? 4173)).then(({ url }) =>
  console.log(`Serving ${url}`),
);
