import { buildSync } from 'esbuild';
import { hash } from 'node:crypto';
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

import { ROOT } from '../paths';

const SOURCES = path.join(ROOT, 'src/platform/service-worker');
const REGISTER = '<script src="/generated/register.js" defer></script>';

/** Gives an exported web build its service worker. */
export async function makeOffline(site: string, contentVersion: string) {
  // With these, a worker cannot install from a half-deployed site or a Wi-Fi sign-in page.
  const integrityOf = (file: string) =>
    `sha256-${hash('sha256', readFileSync(path.join(site, file)), 'base64')}`;

  const [database, ...others] = globSync('**/*.db', { cwd: site });
  if (!database || others.length > 0) throw new Error(`${site} should hold one content.db.`);
  const content = {
    url: `/${database.replaceAll(path.sep, '/')}`,
    version: contentVersion,
    integrity: integrityOf(database),
  };
  buildSync({
    entryPoints: [`${SOURCES}/register.ts`, `${SOURCES}/content-courier.ts`],
    define: { CONTENT: JSON.stringify(content) },
    bundle: true,
    minify: true,
    target: 'es2022',
    outdir: path.join(site, 'generated'),
  });

  const page = path.join(site, 'index.html');
  const html = readFileSync(page, 'utf8').replace(REGISTER, '');
  writeFileSync(page, html.replace('</body>', `${REGISTER}</body>`));

  const { count, size, warnings } = await generateSW({
    swDest: path.join(site, 'service-worker.js'),
    globDirectory: site,
    globPatterns: ['**/*'],
    // Replaces the default, which would leave out the fonts under assets/node_modules.
    globIgnores: ['**/*.{db,map}', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(entry.url) })),
      }),
    ],
    importScripts: ['/generated/content-courier.js'],
    navigateFallback: '/index.html',
    clientsClaim: true,
    // An update waits for the last tab to close, because activating deletes the old chunks.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return { count, size };
}
