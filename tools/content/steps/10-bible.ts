import { BOOKS } from '../../../src/domain/scripture/books';
import { plural } from '../../../src/domain/plural';
import { ContentError } from '../content-error';
import { insertRows } from '../insert-rows';
import { readBook } from '../scripture/douay-rheims';
import type { ContentStep } from '../step';

const WHOLE_BIBLE = '73 books, 1,334 chapters, 35,804 verses';

export const step: ContentStep = {
  name: 'Bible',
  run({ sqlite, textsDir, report }) {
    sqlite.exec('CREATE TABLE verse (key INTEGER PRIMARY KEY, text TEXT NOT NULL) STRICT');
    if (textsDir === null) return;

    const verses = BOOKS.flatMap((book) => readBook(textsDir, book));
    const chapters = BOOKS.reduce((sum, book) => sum + book.chapterCount, 0);
    const found = [
      plural(BOOKS.length, 'book'),
      plural(chapters, 'chapter'),
      plural(verses.length, 'verse'),
    ].join(', ');
    if (found !== WHOLE_BIBLE) {
      throw new ContentError(`The Douay-Rheims has ${WHOLE_BIBLE}, but the texts hold ${found}.`);
    }
    insertRows(sqlite, 'verse', verses);
    report(found);
  },
};
