import { readFileSync } from 'node:fs';

import * as v from 'valibot';

import { ContentError } from '../content/content-error';

const SourceSchema = v.object({
  file: v.pipe(v.string(), v.nonEmpty()),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  url: v.pipe(v.string(), v.url()),
});

/** A published file: where it goes in the texts folder, its hash and its address. */
export type Source = v.InferOutput<typeof SourceSchema>;

export function readSources(lockFile: string): Source[] {
  const [columns = [], ...rows] = readFileSync(lockFile, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  return rows.map((cells, index) => {
    const row = Object.fromEntries(columns.map((column, at) => [column, cells[at]]));
    if (v.is(SourceSchema, row)) return row;
    throw new ContentError(
      `${lockFile}:${index + 2}: needs a file name, a SHA-256 and an address.`,
    );
  });
}
