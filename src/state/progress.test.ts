import * as fc from 'fast-check';

import { startTestApp } from '../../test/app';
import { addDays } from '../domain/day';
import { speciesOf, whatEarned } from '../domain/progress/garden';
import { bonsaiStage, crossJourney } from '../domain/progress/rules';
import { api } from './api';
import { bibleApi } from './bible';
import { habitsApi } from './habits';
import { logApi } from './log';
import { prayerSessionsApi } from './prayer-sessions';
import { progressApi } from './progress';

const TODAY = '2027-01-14';
const { growth, garden } = progressApi.endpoints;
const { setTick, deleteHabit } = habitsApi.endpoints;
const { markChapterRead, unmarkChapter } = bibleApi.endpoints;
const { saveLogEntry, deleteLogEntry } = logApi.endpoints;

const ago = (days) => addDays(TODAY, -days);

async function tickBack(app, from, to, done = true) {
  for (let back = from; back <= to; back++) {
    await app.call(setTick, { habitId: 'Angelus', day: ago(back), done });
  }
}

test('the fortieth day begins tier 2 at 0 days, and unticking takes it back', async () => {
  const app = await startTestApp();
  const cross = async () => crossJourney((await app.call(growth, TODAY)).creditedDays);
  await app.addHabit('Angelus');
  await tickBack(app, 1, 39);
  expect(await cross()).toEqual({ tier: 1, days: 39 });
  await tickBack(app, 0, 0);
  expect(await cross()).toEqual({ tier: 2, days: 0 });
  await tickBack(app, 0, 0, false);
  expect(await cross()).toEqual({ tier: 1, days: 39 });
});

test('a broken streak leaves the best stage of the Bonsai', async () => {
  const app = await startTestApp();
  await app.addHabit('Angelus');
  await tickBack(app, 1, 7);
  await tickBack(app, 9, 29);
  const { streak, longestStreak } = await app.call(growth, TODAY);
  expect([streak, longestStreak].map(bonsaiStage)).toEqual([1, 3]);
});

test('each plant says what earned it, even when the content no longer knows', async () => {
  const app = await startTestApp();
  app.sqlite.exec(`
    INSERT INTO novenaRun VALUES ('a', 'saint-joseph', '2026-03-10', 'completed', '', '2026-03-18'),
      ('b', 'saint-joseph', '2026-04-01', 'abandoned', '', '2026-04-02');
    INSERT INTO planRun VALUES ('reset', 'gone', '2026-01-01', '2026-02-01', 0),
      ('again', 'gone', '2026-05-01', NULL, 1)`);
  for (let chapter = 12; chapter >= 1; chapter--) {
    app.clock.moveTo(`${TODAY}T09:${30 - chapter}-05:00`);
    await app.call(markChapterRead, { bookId: 48, chapter });
  }
  app.clock.moveTo('2027-01-20T09:00-05:00');
  await app.call(markChapterRead, { bookId: 48, chapter: 12 });

  const { plants, chaptersToNext } = await app.call(garden);
  const titles = { novena: [{ id: 'saint-joseph', title: 'Novena to Saint Joseph' }], plan: [] };
  expect(plants.map((plant) => [speciesOf(plant), whatEarned(plant, titles), plant.day])).toEqual([
    ['olive', 'A reading plan', '2026-02-01'],
    ['rose', 'Novena to Saint Joseph', '2026-03-18'],
    ['lily', 'Ten chapters, ending with Mark 3', TODAY],
  ]);
  expect(chaptersToNext).toBe(8);
});

describe('after any sequence of changes', () => {
  const HABITS = { Angelus: null, Mass: 'mass', Reading: 'scripture', Rosary: 'rosary' };

  const ACTIONS = {
    tick: (app, { habitId, day }) =>
      app.live.has(habitId) && app.call(setTick, { habitId, day, done: true }),
    untick: (app, { habitId, day }) => app.call(setTick, { habitId, day, done: false }),
    async backfill(app, { habitId, day, number }) {
      for (let back = 0; back < number; back++)
        await ACTIONS.tick(app, { habitId, day: addDays(day, -back) });
    },
    addOrMoveEntry: (app, { day, number }) =>
      app.call(saveLogEntry, {
        id: `${number % 2}`,
        type: number > 4 ? 'mass' : 'service',
        day,
        hours: '1',
        note: '',
        communion: false,
      }),
    deleteEntry: (app, { number }) => app.call(deleteLogEntry, `${number % 2}`),
    read: (app, { day, number }) =>
      on(app, day, async () => {
        for (let more = 0; more < 6; more++)
          await app.call(markChapterRead, { bookId: 1, chapter: 3 * number + more });
      }),
    unread: (app, { number }) =>
      app.call(unmarkChapter, { bookId: 1, chapter: 3 * number, todayOnly: false }),
    pray: (app, { day, number }) =>
      on(app, day, () =>
        app.call(prayerSessionsApi.endpoints.logPrayer, {
          id: `${number}`,
          kind: 'rosary',
          refId: null,
          startedAt: `${day}T13:00:00.000Z`,
          seconds: 900,
        }),
      ),
    deleteHabit(app, { habitId }) {
      app.kept.push(...column(app, 'SELECT day FROM habitCheck WHERE habitId = ?', habitId));
      app.live.delete(habitId);
      return app.call(deleteHabit, habitId);
    },
  };

  async function on(app, day, act) {
    app.clock.moveTo(`${day}T09:00-05:00`);
    await act();
    app.clock.moveTo(`${TODAY}T09:00-05:00`);
  }

  const column = (app, query, ...values) =>
    app.sqlite
      .prepare(query)
      .all(...values)
      .map((row) => Object.values(row)[0]);

  function recompute(app) {
    const tables = ['habitCheck', 'prayerSession', 'chapterRead', 'logEntry'];
    const active = tables.flatMap((table) => column(app, `SELECT day FROM ${table}`));
    const runTo = (day) => (active.includes(day) ? 1 + runTo(addDays(day, -1)) : 0);
    const chapters = new Set(column(app, 'SELECT chapter FROM chapterRead')).size;
    return {
      ticks: column(app, 'SELECT id FROM habitCheck WHERE day = ?', TODAY).length,
      targeted: app.live.size,
      creditedDays: new Set([...active, ...app.kept]).size,
      streak: runTo(TODAY) || runTo(ago(1)),
      longestStreak: Math.max(0, ...active.map(runTo)),
      plants: Math.floor(chapters / 10),
      chaptersToNext: 10 - (chapters % 10),
    };
  }

  const change = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    habitId: fc.constantFrom(...Object.keys(HABITS)),
    day: fc.nat(9).map(ago),
    number: fc.integer({ min: 1, max: 9 }),
  });

  test('the progress on screen equals a plain recomputation', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 10, maxLength: 30 }), async (changes) => {
        const app = { ...(await startTestApp()), live: new Set(Object.keys(HABITS)), kept: [] };
        for (const [name, link] of Object.entries(HABITS)) await app.addHabit(name, { link });
        // Never forced to refetch, so a write that forgot its tag would leave these stale.
        const shown = (query) => app.store.dispatch(query).unwrap();
        for (const { action, ...details } of changes) {
          await ACTIONS[action](app, details);
          const running = () => app.store.dispatch(api.util.getRunningQueriesThunk());
          while (running().length > 0) await Promise.all(running());
          const { plants, chaptersToNext } = await shown(garden.initiate());
          const figures = await shown(growth.initiate(TODAY));
          expect({ ...figures, plants: plants.length, chaptersToNext }).toEqual(recompute(app));
        }
      }),
      { seed: 40, numRuns: 30 },
    );
  }, 60_000);
});
