import { BOOKS, bookBySlug } from './books';
import { chapterOf, chapterRange, citeVerse } from './chapters';
import { parseCitation } from './citation';
import { douayVersesOfBook } from './douay-verses';
import { resolveCitation } from './resolve-citation';
import { verseKey } from './verse-key';

const keyOf = (slug, chapter, verse) => verseKey(bookBySlug(slug).id, chapter, verse);
const everyVerse = BOOKS.flatMap(({ id }) => douayVersesOfBook(id));

test('Mark is the 48th book', () => {
  expect(keyOf('mark', 12, 28)).toBe(48_012_028);
});

test('the 1,334 chapters share out all 35,804 verses, in order', () => {
  const chapters = BOOKS.flatMap(({ id: bookId, chapterCount }) => {
    const verses = douayVersesOfBook(bookId);
    return Array.from({ length: chapterCount }, (_, index) => {
      const { first, last } = chapterRange(bookId, index + 1);
      const keys = verses.filter((key) => key >= first && key <= last);
      expect(keys.map(chapterOf)).toEqual(keys.map(() => ({ bookId, chapter: index + 1 })));
      return keys;
    });
  });
  expect(chapters).toHaveLength(1334);
  expect(everyVerse).toHaveLength(35_804);
  expect(chapters.flat()).toEqual(everyVerse);
});

test.each([
  [9, [9, 1], [9, 21]],
  [10, [9, 22], [9, 39]],
  [23, [22, 1], [22, 6]],
  [114, [113, 1], [113, 8]],
  [115, [113, 9], [113, 26]],
  [116, [114, 1], [115, 19]],
  [147, [146, 1], [147, 20]],
])('Psalm %i runs from Douay %j to %j', (psalm, first, last) => {
  expect(chapterRange(bookBySlug('psalms').id, psalm)).toEqual({
    first: keyOf('psalms', ...first),
    last: keyOf('psalms', ...last),
  });
});

test.each([
  ['psalms', 22, 1, 'Psalm 23:1'],
  ['psalms', 99, 1, 'Psalm 100'],
  ['malachi', 4, 1, 'Malachi 3:19'],
  ['john', 6, 52, 'John 6:51'],
  ['mark', 4, 40, 'Mark 4:40-41'],
  ['esther', 14, 1, 'Esther C:12'],
  ['jude', 1, 3, 'Jude 3'],
])('Douay %s %i:%i is cited as %s', (slug, chapter, verse, citation) => {
  expect(citeVerse(keyOf(slug, chapter, verse))).toBe(citation);
});

test('the citation of every verse leads back to it', () => {
  const lost = everyVerse.filter((key) => {
    const { keys, unavailable } = resolveCitation(parseCitation(citeVerse(key)));
    return !keys.includes(key) || unavailable.length > 0;
  });
  expect(lost).toEqual([]);
});
