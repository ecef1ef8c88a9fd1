import { DatabaseSync } from 'node:sqlite';

import { connect } from '../../../src/data/kysely';
import { readPlan } from '../../../src/data/plans/plans';
import { versesCited } from '../../../src/domain/plans/coverage';
import { bookBySlug, BOOKS } from '../../../src/domain/scripture/books';
import { douayVersesOfBook } from '../../../src/domain/scripture/douay-verses';
import { nodeDriver } from '../../../src/platform/sql/node-driver';
import { contentFolder, filler } from '../../../test/authored';
import { describeWithTexts, openTestContent } from '../../../test/content';
import { CONTENT_DIR } from '../../paths';
import { checkCollection } from '../authored/collection';
import { formatProblem } from '../authored/problems';
import { countWords } from '../authored/words';
import { collection as journey } from '../collections/journey';
import { collection as plans } from '../collections/plans';
import { step as bibleStep } from '../steps/10-bible';
import { step as plansStep } from '../steps/50-plans';
import { sum } from './balance';

test.each([
  ['bible-in-a-year', 'genesis', 'revelation'],
  ['bible-in-two-years', 'genesis', 'revelation'],
  ['new-testament', 'matthew', 'revelation'],
  ['prophets', 'isaiah', 'malachi'],
  ['letters-of-paul', 'romans', 'philemon'],
  ...['matthew', 'mark', 'luke', 'john', 'psalms'].map((book) => [book, book, book]),
])('%s leaves out no verse from %s to %s', async (id, first, last) => {
  const { days } = await readPlan(openTestContent(), id);
  const read = new Set(days.flatMap(({ citations }) => versesCited(citations)));
  const books = BOOKS.slice(bookBySlug(first).id - 1, bookBySlug(last).id);
  const verses = books.flatMap((book) => douayVersesOfBook(book.id));
  expect(verses.filter((key) => !read.has(key))).toEqual([]);
  expect(read.size).toBe(verses.length);
});

test.each([
  ['christmas', 4, 'The Holy Innocents'],
  ['lent', 40, 'Palm Sunday'],
  ['lent', 46, 'Holy Saturday'],
  ['easter', 40, 'The Ascension'],
  ['easter', 50, 'Pentecost'],
])('in %s, day %i is %s', async (id, number, title) => {
  const { days } = await readPlan(openTestContent(), id);
  expect(days[number - 1].title).toBe(title);
});

describeWithTexts('balance', () => {
  test.each(['bible-in-a-year', 'bible-in-two-years', 'new-testament', 'psalms'])(
    'no day of %s is half as long again as the average, or half as long',
    async (id) => {
      const content = openTestContent();
      const verses = await content.selectFrom('verse').selectAll().execute();
      const words = new Map(verses.map(({ key, text }) => [key, countWords(text)]));
      const days = (await readPlan(content, id)).days.map(({ citations }) => ({
        citations,
        words: sum(versesCited(citations).map((key) => words.get(key))),
      }));
      const average = sum(days.map((day) => day.words)) / days.length;
      expect(days.filter((day) => Math.abs(day.words / average - 1) >= 0.5)).toEqual([]);
    },
  );
});

test('the plans build without the texts', async () => {
  const sqlite = new DatabaseSync(':memory:');
  const content = connect(nodeDriver(sqlite));
  for (const step of [bibleStep, plansStep]) {
    await step.run({ sqlite, content, textsDir: null, contentDir: CONTENT_DIR, report() {} });
  }
  expect(sqlite.prepare('SELECT id FROM readingPlan').all()).toHaveLength(24);
}, 120_000);

test('the build counts plans and episodes, and refuses a verse that does not exist', async () => {
  const words = { id: 'one', title: 'One', introduction: filler('word', 40) };
  const passages = ['Mark 12:40-50'];
  const contentDir = contentFolder({
    'plans/a.yaml': [
      { ...words, group: 'themes', summary: filler('word', 5), days: [{ title: 'Day', passages }] },
    ],
    'journey/a.yaml': [{ ...words, age: 'exile', passages }],
  });
  const problemsOf = async (collection) =>
    (await checkCollection(collection, { contentDir, bible: null })).problems.map(formatProblem);
  const missingVerses = expect.stringContaining('the Bible lacks: Mark 12:45-50');
  expect(await problemsOf(plans)).toEqual([expect.stringContaining('needs 24'), missingVerses]);
  expect(await problemsOf(journey)).toEqual([expect.stringContaining('needs 60'), missingVerses]);
});
