import { readFileSync } from 'node:fs';
import type { DatabaseSync } from 'node:sqlite';

import { foldText } from '../../../src/domain/search/fold';
import type { NameRow } from '../../../src/domain/search/query';
import { ContentError } from '../content-error';

const NAME = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

/** After its heading, each line holds a modern name, a tab, and the Douay's spellings. */
export function readBibleNames(file: string): NameRow[] {
  const seen = new Set<string>();
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (index === 0 || line.trim() === '') return [];
      const fault = (what: string) => new ContentError(`${file}:${index + 1}: ${what}`);
      const [name = '', ...spellings] = line.trim().split(/\s*[\t,]\s*/);
      if (spellings.length === 0 || ![name, ...spellings].every((text) => NAME.test(text))) {
        throw fault('expected a name, a tab and its spellings, in plain letters.');
      }
      const modern = foldText(name);
      if (seen.has(modern)) throw fault(`${name} is listed twice.`);
      seen.add(modern);
      return spellings.map((douay) => ({ modern, douay }));
    });
}

export function checkNamesOccur(sqlite: DatabaseSync, names: readonly NameRow[]): void {
  const find = sqlite.prepare('SELECT rowid FROM verseSearch(?) LIMIT 1');
  const absent = names.map(({ douay }) => douay).filter((douay) => !find.get(`"${douay}"`));
  if (absent.length > 0) {
    throw new ContentError(`bible-names.tsv: the Douay-Rheims never has ${absent.join(', ')}.`);
  }
}
