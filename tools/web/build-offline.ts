import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_MANIFEST_FILE, ROOT } from '../paths';
import { addCompileHints } from './compile-hints';
import { makeOffline } from './offline';

const { version } = JSON.parse(readFileSync(CONTENT_MANIFEST_FILE, 'utf8')) as { version: string };
const site = path.join(ROOT, 'dist');

addCompileHints(site);
void makeOffline(site, version).then(({ count, size }) =>
  console.log(`The service worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB.`),
);
