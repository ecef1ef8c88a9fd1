import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Gives a reader of the one file that matches a pattern, without the space between XML tags. */
export const readerOf = (project: string) => (pattern: string) => {
  const [file, ...others] = globSync(pattern, { cwd: project });
  if (!file || others.length > 0) throw new Error(`Exactly one file should match ${pattern}.`);
  return readFileSync(path.join(project, file), 'utf8').replace(/>\s+</g, '><');
};

/** op-sqlite's Gradle script and podspec both take this from the app's package.json. */
export function hasFts5(project: string): boolean {
  const settings = JSON.parse(readerOf(project)('package.json')) as {
    'op-sqlite'?: { fts5?: boolean };
  };
  return settings['op-sqlite']?.fts5 === true;
}
