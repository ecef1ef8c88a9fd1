import { readFileSync } from 'node:fs';

import { BOOKS } from './books';
import { parseCitation } from './citation';
import { douayVersesOfBook } from './douay-verses';
import { resolveCitation } from './resolve-citation';
import { verseKey } from './verse-key';

const resolve = (text) => resolveCitation(parseCitation(text));

const literalKeys = (text) =>
  parseCitation(text).flatMap(({ bookId, from, to }) =>
    Array.from({ length: to.verse - from.verse + 1 }, (_, index) =>
      verseKey(bookId, from.chapter, from.verse + index),
    ),
  );

test('all 2,078 lectionary citations find their Douay verses', () => {
  const rows = readFileSync('test/fixtures/citation-to-douay.tsv', 'utf8').trim().split('\n');
  expect(rows.slice(1)).toHaveLength(2078);
  for (const [citation, douay] of rows.slice(1).map((row) => row.split('\t'))) {
    const { keys, unavailable } = resolve(citation);
    expect([citation, keys, unavailable]).toEqual([citation, literalKeys(douay), []]);
  }
});

test("a book's modern chapters have no gaps, and hold exactly its Douay verses", () => {
  const irregular = { joel: '1-4', malachi: '1-3', esther: '1-10; A-F' };
  for (const { id, slug, name, chapterCount } of BOOKS) {
    const verses = douayVersesOfBook(id);
    const all = irregular[slug] ?? `1-${chapterCount === 1 ? verses.length : chapterCount}`;
    const { keys, unavailable } = resolve(`${name} ${all}`);
    expect(unavailable).toEqual([]);
    expect(keys.sort((a, b) => a - b)).toEqual(verses);
  }
});

test.each([
  ['John 3:16', null],
  ['Psalm 1', null],
  ['Ezekiel 1', 'Ezechiel 1:1-28'],
  ['Psalm 100', 'Psalm 99:1-5'],
  ['Psalm 116', 'Psalm 114:1-9; 115:10-19'],
  ['Joel 3:1', 'Joel 2:28'],
  ['Malachi 4:2', 'Malachias 4:2'],
  ['Isaiah 63:19a', 'Isaias 63:19'],
  ['Isaiah 63:19b', 'Isaias 64:1'],
  ['Galatians 5:1', 'Galatians 4:31; 5:1'],
  ['Joshua 9:7', 'Josue 9:6-7'],
  ['Judges 2:17', 'Judges 2:16-17'],
  ['Tobit 2:12', 'Tobias 2:19-20'],
  ['Tobit 8:9', 'Tobias 8:10-11'],
  ['Judith 10:10', 'Judith 10:10-11'],
  ['Hosea 10:15', 'Osee 10:15; 11:1'],
  ['Acts 8:20', 'Acts 8:19-20'],
  ['James 4:12', 'James 4:12-13'],
  ['Revelation 9:11', 'Apocalypse 9:10-11'],
])('in the Douay, %s is cited as %s', (citation, douayCitation) => {
  expect(resolve(citation)).toMatchObject({ douayCitation, unavailable: [] });
});

test.each([
  ['Mark 12:43-50', 2, ['Mark 12:45-50']],
  ['Mark 16-18', 20, ['Mark 17-18']],
  ['Mark 17:1-3', 0, ['Mark 17:1-3']],
  ['Psalm 23:7', 0, ['Psalm 23:7']],
  ['Psalm 9:22', 0, ['Psalm 9:22']],
  ['Psalm 151', 0, ['Psalm 151']],
  ['John 6:72', 0, ['John 6:72']],
  ['Jude 25-26', 1, ['Jude 26']],
  ['Joel 2:27-32', 6, []],
])('%s has %i verses and lacks %j', (citation, count, unavailable) => {
  const resolution = resolve(citation);
  expect(resolution.keys).toHaveLength(count);
  expect(resolution.unavailable).toEqual(unavailable);
});

test('only books of another recension are approximate', () => {
  const approximate = BOOKS.filter(({ name }) => resolve(`${name} 1:1`).approximate);
  expect(approximate.map(({ name }) => name)).toEqual(['Tobit', 'Judith', 'Esther', 'Sirach']);
});
