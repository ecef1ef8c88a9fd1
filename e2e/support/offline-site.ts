import { once } from 'node:events';
import { cpSync, globSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { readManifest } from '../../tools/content/built';
import { makeOffline } from '../../tools/web/offline';
import { test as base } from './app';

const reversed = (text) => [...text].reverse().join('');
const renamed = (text) => text.replace(/[0-9a-f]{32}(?=\.(js|db)\b)/g, reversed);

/** Turns a build into its next release: new texts, and none of the old chunks left on the server. */
async function release(folder) {
  const { version } = readManifest();
  const files = (pattern) => globSync(pattern, { cwd: folder }).map((file) => join(folder, file));
  for (const file of files(['index.html', '_expo/**/*.js'])) {
    const text = renamed(readFileSync(file, 'utf8')).replaceAll(version, reversed(version));
    writeFileSync(file, text.replace('<div id="root"', '$& data-release="next"'));
  }
  for (const file of files('**/*.{js,db}')) renameSync(file, renamed(file));
  await makeOffline(folder, reversed(version));
}

/** A copy of the build on a server of the test's own, which can be updated or shut down. */
export const test = base.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  site: async ({}, provide, testInfo) => {
    const folder = testInfo.outputPath('site');
    cpSync('dist', folder, { recursive: true });
    const files = sirv(folder, { single: true, dev: true });
    const server = createServer((request, response) => {
      if (!request.url.endsWith('.db')) return files(request, response);
      site.downloads += 1;
      return site.spoilsTexts
        ? response.end('Sign in to use this Wi-Fi')
        : files(request, response);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');

    const site = {
      url: `http://127.0.0.1:${server.address().port}`,
      downloads: 0,
      spoilsTexts: false,
      release: () => release(folder),
      shutDown: () => server.close().closeAllConnections(),
    };
    await provide(site);
    site.shutDown();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});
