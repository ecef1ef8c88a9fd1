// Bundles what the browser runs outside Metro's bundle: SQLite's worker and the script that starts it.
import { buildSync, type BuildOptions } from 'esbuild';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';

const SOURCES = 'src/platform/sql/browser';
const OUTPUT = 'public/generated';
const options: BuildOptions = { bundle: true, minify: true, target: 'es2022', outdir: OUTPUT };

buildSync({ ...options, entryPoints: [`${SOURCES}/sql-host.ts`], format: 'iife' });
buildSync({ ...options, entryPoints: [`${SOURCES}/sql-worker.ts`], format: 'esm' });
cpSync(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'), `${OUTPUT}/sqlite3.wasm`);

// Expo serves no folder outside a project's root, so the dev project gets a copy.
cpSync('public', 'dev/.expo/public', { recursive: true });
cpSync('assets/images/favicon.png', 'dev/.expo/public/favicon.ico');

// Fast Refresh evaluates the code that Metro sends, and the error overlay has inline images.
const page = readFileSync('public/index.html', 'utf8');
writeFileSync(
  'dev/.expo/public/index.html',
  page.replace("script-src 'self'", "img-src 'self' data:; script-src 'self' 'unsafe-eval'"),
);
