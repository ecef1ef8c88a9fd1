import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import * as v from 'valibot';

import type { ScriptureTables } from '../../../src/data/scripture/tables';
import type { Book } from '../../../src/domain/scripture/books';
import { douayVersesOfBook } from '../../../src/domain/scripture/douay-verses';
import { verseKey } from '../../../src/domain/scripture/verse-key';
import { ContentError } from '../content-error';
import { readRestOfPsalmNine } from './psalm-nine';

const Line = v.object({
  chapter: v.number(),
  verse: v.number(),
  text: v.pipe(v.string(), v.nonEmpty()),
});

// Seven psalm titles carry an editor's "[1 Kings 21.]". It is not Scripture, and under today's
// names it points at the wrong book.
const withoutReference = (text: string) => text.replace(/ \[\d Kings [\d.]+\]/, '');

/** Throws unless the book has exactly the verses that the verse map counts on. */
export function readBook(textsDir: string, book: Book): ScriptureTables['verse'][] {
  const file = join(textsDir, 'douay-rheims', `${book.slug}.jsonl`);
  const rows = readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => v.parse(Line, JSON.parse(line)))
    .concat(book.slug === 'psalms' ? readRestOfPsalmNine(textsDir, book) : [])
    .map(({ chapter, verse, text }) => ({
      key: verseKey(book.id, chapter, verse),
      text: withoutReference(text),
    }))
    .sort((a, b) => a.key - b.key);

  const keys = rows.map(({ key }) => key);
  if (!isDeepStrictEqual(keys, douayVersesOfBook(book.id))) {
    throw new ContentError(`${file}: its chapters and verses are not those of last-verses.ts.`);
  }
  return rows;
}
