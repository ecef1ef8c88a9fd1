import * as fc from 'fast-check';

import { startTestApp } from '../../test/app';
import { bookBySlug } from '../domain/scripture/books';
import { bibleApi } from './bible';
import { habitsApi } from './habits';
import { journeyApi } from './journey';
import { plansApi } from './plans';

const MATTHEW_1 = { bookId: bookBySlug('matthew').id, chapter: 1 };
// Day 1 of "matthew" is Matthew 1. Day 1 of "new-testament" is Matthew 1-4.
const FIRST_PLAN_DAY = { planId: 'matthew', dayNumber: 1 };
const SECOND_PLAN_DAY = { planId: 'new-testament', dayNumber: 1 };

const MUTATIONS = {
  confirmReadings: [habitsApi.endpoints.confirmPractice, 'scripture'],
  markChapter: [bibleApi.endpoints.markChapterRead, MATTHEW_1],
  unmarkChapter: [bibleApi.endpoints.unmarkChapter, { ...MATTHEW_1, todayOnly: true }],
  finishEpisode: [journeyApi.endpoints.finishEpisode, 'creation'],
  unmarkEpisode: [journeyApi.endpoints.unmarkEpisode, 'creation'],
  finishFirstPlanDay: [plansApi.endpoints.finishPlanDay, FIRST_PLAN_DAY],
  unmarkFirstPlanDay: [plansApi.endpoints.unmarkPlanDay, FIRST_PLAN_DAY],
  finishSecondPlanDay: [plansApi.endpoints.finishPlanDay, SECOND_PLAN_DAY],
  unmarkSecondPlanDay: [plansApi.endpoints.unmarkPlanDay, SECOND_PLAN_DAY],
};

/** Runs the named mutations one minute apart on one day, with a habit linked to Scripture. */
async function runMutations(mutationNames) {
  const app = await startTestApp();
  await app.addHabit('Scripture', { link: 'scripture' });
  for (const [index, name] of mutationNames.entries()) {
    app.clock.moveTo(`2027-01-14T10:${String(index).padStart(2, '0')}-05:00`);
    const [endpoint, argument] = MUTATIONS[name];
    await app.call(endpoint, argument);
  }
  return app.sqlite;
}

const countRows = (sqlite, table) =>
  sqlite.prepare(`SELECT count(*) AS rowCount FROM ${table}`).get().rowCount;

const listChapters = (sqlite) =>
  sqlite
    .prepare('SELECT chapter FROM chapterRead ORDER BY chapter')
    .all()
    .map((row) => row.chapter);

test.each([
  ['markChapter', 'unmarkChapter'],
  ['finishEpisode', 'unmarkEpisode'],
  ['finishFirstPlanDay', 'unmarkFirstPlanDay'],
])('confirming the readings between %s and %s keeps the tick', async (mutation, undoMutation) => {
  const sqlite = await runMutations([mutation, 'confirmReadings', undoMutation]);
  expect(countRows(sqlite, 'habitCheck')).toBe(1);
});

test.each([
  ['unmarkFirstPlanDay', [1, 2, 3, 4]],
  ['unmarkSecondPlanDay', [1]],
])('a chapter completed by two plans is kept after %s', async (undoMutation, expectedChapters) => {
  const sqlite = await runMutations(['finishFirstPlanDay', 'finishSecondPlanDay', undoMutation]);
  expect(listChapters(sqlite)).toEqual(expectedChapters);
});

test.each([
  ['unmarkFirstPlanDay', 'unmarkSecondPlanDay'],
  ['unmarkSecondPlanDay', 'unmarkFirstPlanDay'],
])('a chapter completed by two plans is removed by %s, then %s', async (firstUndo, secondUndo) => {
  const sqlite = await runMutations([
    'finishFirstPlanDay',
    'finishSecondPlanDay',
    firstUndo,
    secondUndo,
  ]);
  expect(listChapters(sqlite)).toEqual([]);
});

test('unmarking a plan day keeps a chapter that the reader marked later', async () => {
  const sqlite = await runMutations(['finishFirstPlanDay', 'markChapter', 'unmarkFirstPlanDay']);
  expect(listChapters(sqlite)).toEqual([1]);
});

test('the tick exists exactly when the readings were confirmed or a reading record remains', async () => {
  const mutationSequences = fc.array(fc.constantFrom(...Object.keys(MUTATIONS)), { maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(mutationSequences, async (mutationNames) => {
      const sqlite = await runMutations(mutationNames);
      const hasReadingRecord = ['chapterRead', 'planDayDone', 'episodeDone'].some(
        (table) => countRows(sqlite, table) > 0,
      );
      const isTickExpected = hasReadingRecord || mutationNames.includes('confirmReadings');
      expect(countRows(sqlite, 'habitCheck')).toBe(isTickExpected ? 1 : 0);
    }),
    { numRuns: 60 },
  );
});
