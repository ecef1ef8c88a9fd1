import { firstNoteId } from '../../../src/data/commentary/tables';
import { plural } from '../../../src/domain/plural';
import { BOOKS } from '../../../src/domain/scripture/books';
import { splitVerseKey } from '../../../src/domain/scripture/verse-key';
import { readCatena } from '../commentary/catena';
import { readChalloner } from '../commentary/challoner';
import { readHaydock } from '../commentary/haydock';
import type { Source } from '../commentary/source';
import { insertRows } from '../insert-rows';
import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE commentary (
    id INTEGER PRIMARY KEY,
    source TEXT NOT NULL,
    firstKey INTEGER NOT NULL,
    lastKey INTEGER NOT NULL,
    author TEXT,
    text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX commentaryByVerse ON commentary (firstKey, lastKey);
  CREATE TABLE bookIntroductions (bookId INTEGER PRIMARY KEY, text TEXT NOT NULL) STRICT;
  CREATE TABLE chapterSummaries (
    bookId INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (bookId, chapter)
  ) STRICT, WITHOUT ROWID;
`;

export const step: ContentStep = {
  name: 'Commentary',
  async run({ sqlite, content, textsDir, report }) {
    sqlite.exec(TABLES);
    if (textsDir === null) return;

    const rows = await content.selectFrom('verse').select(['key', 'text']).execute();
    const verses = new Map(rows.map(({ key, text }) => [key, text]));
    const moves: string[] = [];
    let placed = 0;
    let unplaced = 0;

    for (const book of BOOKS) {
      const source = (name: string): Source => ({
        textsDir,
        book,
        verses,
        moved: (from, to) =>
          moves.push(`${book.abbreviation} ${from} to ${splitVerseKey(to).verse} (${name})`),
        unplaced(what) {
          unplaced++;
          report(`could not place ${name} on ${book.name}, ${what.slice(0, 100)}`);
        },
      });
      const challoner = readChalloner(source('Challoner'));
      const notes = [
        ...readCatena(source('the Catena')),
        ...readHaydock(source('Haydock')),
        ...challoner.notes,
      ].map((note, index) => ({ id: firstNoteId(book.id) + index, ...note }));
      placed += notes.length;

      insertRows(sqlite, 'commentary', notes);
      insertRows(sqlite, 'chapterSummaries', challoner.summaries);
      if (challoner.introduction) {
        insertRows(sqlite, 'bookIntroductions', [
          { bookId: book.id, text: challoner.introduction },
        ]);
      }
    }
    report(`${plural(placed, 'note')} placed, ${unplaced} not placed`);
    report(`moved to the verse that they expound: ${moves.join(', ')}`);
  },
};
