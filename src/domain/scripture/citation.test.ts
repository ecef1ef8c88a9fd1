import * as fc from 'fast-check';

import { BOOKS } from './books';
import { formatCitation, parseCitation } from './citation';

const tidied = (text) => {
  const citation = parseCitation(text);
  return citation && formatCitation(citation);
};

test.each([
  'John 3:16, 18b, 20',
  'Isaiah 38:1-6, 21-22, 7-8',
  'Numbers 13:1-2, 25—14:1, 26a-29a, 34-35',
  'Psalm 42:2, 3; 43:3, 4',
  'Esther C:12, 14-16, 23-25',
  'Esther 4:17; C:1; D',
  'Genesis 1-3; Psalm 19; Matthew 1:1-17',
  'Psalms 1-3',
  'Philemon 9-10, 12-17',
])('%s is read and printed unchanged', (text) => {
  expect(tidied(text)).toBe(text);
});

test.each([
  ['Ps 23', 'Psalm 23'],
  ['pss. 1, 2', 'Psalm 1; 2'],
  ['1Cor13:4-7', '1 Corinthians 13:4-7'],
  ['I Corinthians 13', '1 Corinthians 13'],
  ['Second Kings 2:11', '2 Kings 2:11'],
  ['Is 9:1', 'Isaiah 9:1'],
  ['I Sam. 3', '1 Samuel 3'],
  ['  (MATT. 5 : 3 – 12.) ', 'Matthew 5:3-12'],
  ['St. John\u00a03.16', 'John 3:16'],
  ['Ps 103:1-2, 8 and 10', 'Psalm 103:1-2, 8, 10'],
  ['John 3:16, 4:1, 1 John 4:8', 'John 3:16; 4:1; 1 John 4:8'],
  ['Gen 1-2:3', 'Genesis 1:1—2:3'],
  ['Jude 1:3', 'Jude 3'],
  ['Phil 2:5', 'Philippians 2:5'],
  ['est c', 'Esther C'],
  ['Isaias 7:14', 'Isaiah 7:14'],
  ['Apocalypse 12:1', 'Revelation 12:1'],
  ['Ecclesiasticus 3', 'Sirach 3'],
  ['3 Kings 19', '1 Kings 19'],
  ['1 Kings 19', '1 Kings 19'],
])('%s means %s', (typed, printed) => {
  expect(tidied(typed)).toBe(printed);
});

test.each([
  '',
  'John',
  '3:16',
  'Jo 3:16',
  'Hezekiah 1:1',
  'John 0:1',
  'John 3:0',
  'John 3:18-16',
  'John 4-3',
  'John 3:16-',
  'John 3:16ff',
  'John 3:1-2-3',
  'John C:1',
  'John 3:1-99999999',
  'Genesis 1-999',
])('"%s" is no citation', (text) => {
  expect(parseCitation(text)).toBeNull();
});

test('very long text is refused', () => {
  expect(parseCitation(`John 3:1${', 2'.repeat(100_000)}`)).toBeNull();
});

test('every book is known by its name and by an abbreviation that fits a tile', () => {
  for (const { id, name, abbreviation } of BOOKS) {
    expect(abbreviation.length).toBeLessThanOrEqual(5);
    expect(parseCitation(`${name} 1:1`)?.[0].bookId).toBe(id);
    expect(parseCitation(`${abbreviation}. 1:1`)?.[0].bookId).toBe(id);
  }
});

test('no text makes the parser throw', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(() => parseCitation(text)).not.toThrow();
    }),
  );
});

test('whatever is read prints as text that reads the same', async () => {
  const books = fc.constantFrom('John ', 'ps', 'Esther ', 'Jude ', '1 Cor. ');
  const points = fc.constantFrom('1', '2', '17', '4bc', '1:3', '2:5a', '3:9', 'C', 'C:4');
  const tails = fc.array(fc.tuple(fc.constantFrom('-', ',', '; ', '; Mk '), points), {
    maxLength: 4,
  });
  await fc.assert(
    fc.property(books, points, tails, (book, point, tail) => {
      const citation = parseCitation(book + point + tail.flat().join(''));
      fc.pre(citation !== null);
      expect(parseCitation(formatCitation(citation))).toEqual(citation);
    }),
    { numRuns: 2000 },
  );
});
