import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from '../paths';

/** The build's code: its entry point, its steps and all that they import from this project. */
async function codeFiles(): Promise<string[]> {
  const entryPoints = globSync(['tools/content/build.ts', 'tools/content/steps/*.ts'], {
    cwd: ROOT,
  }).filter((file) => !file.endsWith('.test.ts'));
  const { metafile } = await build({
    entryPoints,
    absWorkingDir: ROOT,
    bundle: true,
    packages: 'external',
    platform: 'node',
    metafile: true,
    write: false,
    outdir: 'unwritten',
    logLevel: 'silent',
  });
  return Object.keys(metafile.inputs);
}

/** Changes whenever the build's result could. The two lock files stand for the texts and romcal. */
export async function inputsHash(hasTexts: boolean): Promise<string> {
  const files = [
    'package-lock.json',
    ...globSync('content/**/*.*', { cwd: ROOT }),
    ...(await codeFiles()),
  ];
  const digest = createHash('sha256').update(`${hasTexts} ${process.versions.sqlite}`);
  for (const file of files.sort()) {
    digest.update(`\0${file}\0`).update(readFileSync(path.join(ROOT, file)));
  }
  return digest.digest('hex');
}
