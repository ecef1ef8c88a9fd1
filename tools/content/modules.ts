import { globSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** The names of a folder's modules, in order, without their extension. */
export function moduleNames(folder: string): string[] {
  return globSync('*.ts', { cwd: folder })
    .filter((file) => !file.endsWith('.test.ts'))
    .map((file) => path.basename(file, '.ts'))
    .sort();
}

export function loadModule<Exports>(folder: string, name: string): Exports {
  return createRequire(__filename)(path.join(folder, `${name}.ts`)) as Exports;
}
