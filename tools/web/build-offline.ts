import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_MANIFEST_FILE, ROOT } from '../paths';
import { makeOffline } from './offline';

const { version } = JSON.parse(readFileSync(CONTENT_MANIFEST_FILE, 'utf8')) as { version: string };

void makeOffline(path.join(ROOT, 'dist'), version).then(({ count, size }) =>
  console.log(`The service worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB.`),
);
