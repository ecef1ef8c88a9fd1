import * as fc from 'fast-check';

import { BOOKS } from '../scripture/books';
import { chapterRange } from '../scripture/chapters';
import { parseCitation } from '../scripture/citation';
import { douayVersesOfBook } from '../scripture/douay-verses';
import { resolveCitation } from '../scripture/resolve-citation';
import { splitVerseKey } from '../scripture/verse-key';
import { findChapter, isVerse, nextChapter, previousChapter } from './addresses';
import { douayChapterTitle, nameVerse } from './names';
import { noteParagraphs } from './note-paragraphs';
import { numberChapter, numberPassage } from './numbering';

const verseAt = (key) => ({ key, ...splitVerseKey(key), text: '' });
const keysOf = (citation) => resolveCitation(parseCitation(citation)).keys;

const margin = (verses) =>
  verses
    .flatMap(({ afterGap, rubric, continues, number }) => [
      afterGap && '…',
      rubric && `[${rubric}]`,
      continues ? '+' : number || '_',
    ])
    .filter(Boolean)
    .join(' ');

function chapterVerses(address) {
  const { first, last } = chapterRange(address.bookId, address.chapter);
  const keys = douayVersesOfBook(address.bookId).filter((key) => key >= first && key <= last);
  return numberChapter(address, keys.map(verseAt));
}

test.each([
  ['Psalm 10:1-3', '1 2 3'],
  ['Psalm 115:1-2', '1 2'],
  ['Psalm 116:8-11', '8 9 10 11'],
  ['Psalm 147:11-12', '11 12'],
  ['Psalm 100', '_ 1-2 3 4 5'],
  ['Psalm 42:2-3; 43:3', '2 3 … [Psalm 43] 3'],
  ['John 1:7-8, 19-20', '7 8 … 19 20'],
  ['John 6:51-52', '51 + 52'],
  ['John 18:40—19:1', '40 [Chapter 19] 1'],
  ['Mark 8:38—9:2', '38 [Chapter 9] 1 2'],
  ['Mark 1:1; Luke 1:1', '1 [Luke 1] 1'],
  ['Matthew 5:3-6', '3 [The Douay-Rheims transposes these two verses] 5 4 6'],
  ['Malachi 3:18-20', '18 19 20'],
  ['Malachi 4:1-2', '1 2'],
  ['Joel 2:27-29', '27 28 29'],
  ['Joel 3:1-2', '1 2'],
  ['Tobit 3:16-17', '24 25'],
])('%s is numbered %s', (citation, expected) => {
  expect(margin(numberPassage({ citation, verses: keysOf(citation).map(verseAt) }))).toBe(expected);
});

test('a chapter says where modern Bibles divide it otherwise', () => {
  expect(margin(chapterVerses(findChapter('malachi', '4')))).toBe(
    '[Chapter 3 in modern Bibles] 19 20 21 22 23 24',
  );
  expect(margin(chapterVerses(findChapter('isaiah', '9')).slice(0, 3))).toBe(
    '[Chapter 8 in modern Bibles] 23 [Chapter 9] 1 2',
  );
});

test('through all 1,334 chapters, the number beside a verse is the one in its sheet', () => {
  const wrong = [];
  let chapters = 0;
  for (let address = findChapter('genesis', '1'); address; address = nextChapter(address)) {
    chapters++;
    const next = nextChapter(address);
    if (next) expect(previousChapter(next)).toEqual(address);
    for (const { key, number } of chapterVerses(address)) {
      const { title } = nameVerse(key);
      if (number && title.split(/[ :]/).at(-1) !== number) wrong.push(title);
    }
  }
  expect({ chapters, wrong }).toEqual({ chapters: 1334, wrong: [] });
});

test.each([
  ['psalms', '1', null],
  ['psalms', '9', 'Psalm 9:1-21'],
  ['psalms', '10', 'Psalm 9:22-39'],
  ['psalms', '23', 'Psalm 22'],
  ['psalms', '116', 'Psalms 114-115'],
  ['psalms', '147', 'Psalms 146-147'],
  ['1-kings', '19', '3 Kings 19'],
  ['obadiah', '1', 'Abdias'],
  ['john', '6', null],
])('the Douay calls %s %s: %s', (slug, chapter, expected) => {
  expect(douayChapterTitle(findChapter(slug, chapter))).toBe(expected);
});

test.each([
  ['John 3:16', 'John 3:16', null],
  ['Psalm 10:1', 'Psalm 10:1', 'Psalm 9:22 in the Douay-Rheims'],
  ['Tobit 3:16', 'Tobias 3:24', 'Nearest to Tobit 3:16 in modern Bibles'],
])('the sheet of %s is headed %s', (citation, title, elsewhere) => {
  expect(nameVerse(keysOf(citation)[0])).toEqual({ title, elsewhere });
});

test('whatever a link holds names a real chapter or none', async () => {
  const slug = fc.oneof(fc.constantFrom(...BOOKS.map((book) => book.slug)), fc.string());
  const number = fc.oneof(fc.integer({ min: -2, max: 160 }), fc.double(), fc.string());
  await fc.assert(
    fc.property(slug, number, (book, chapter) => {
      const address = findChapter(book, String(chapter));
      expect(isVerse(Number(chapter))).toBe(false);
      return !address || isVerse(chapterRange(address.bookId, address.chapter).first);
    }),
    { seed: 73, numRuns: 300 },
  );
});

test('notes become paragraphs, naming each author and each new span of verses once', () => {
  const [firstKey, , lastKey] = keysOf('Matthew 5:1-3');
  const notes = [
    { id: 1, firstKey, lastKey, author: 'Jerome', text: 'One.\n\nTwo.' },
    { id: 2, firstKey, lastKey, author: 'Bede', text: 'Three.' },
    { id: 3, firstKey: lastKey, lastKey, author: null, text: 'Four.' },
  ];
  expect(noteParagraphs(notes).map(({ scope, author, text }) => [scope, author, text])).toEqual([
    ['Matthew 5:1-3', 'Jerome', 'One.'],
    [null, null, 'Two.'],
    [null, 'Bede', 'Three.'],
    ['Matthew 5:3', null, 'Four.'],
  ]);
});
