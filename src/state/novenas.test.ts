import * as fc from 'fast-check';

import { startTestApp } from '../../test/app';
import { dump } from '../../test/every-table';
import { readStreak } from '../data/activity';
import { makeBackupFile, readBackupFile } from '../data/backup/backup';
import { readGarden } from '../data/progress/garden';
import { addDays } from '../domain/day';
import { describeRun } from '../domain/novenas/run';
import { novenasApi } from './novenas';
import { novenasUnderWayApi } from './novenas-under-way';
import { prayerSessionsApi } from './prayer-sessions';
import { settingsApi } from './settings';

const { endpoints } = novenasApi;
const JOSEPH = 'saint-joseph';
const TIME = { startedAt: '2027-01-14T14:00:00.000Z', seconds: 250 };
const NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const tenTimes = (tap) => Promise.all(Array.from({ length: 10 }, () => tap()));
const refusal = (message) => ({ refused: true, message: expect.stringContaining(message) });

async function open(options?) {
  const app = await startTestApp(options);
  const mark = (runId, dayNumber, time = TIME) =>
    app.call(endpoints.markNovenaDay, { ...time, runId, dayNumber });
  return {
    ...app,
    mark,
    markAll: async (runId, numbers = NINE) => {
      for (const number of numbers) await mark(runId, number);
    },
    start: (fields = {}) => app.call(endpoints.startNovena, { devotionId: JOSEPH, ...fields }),
    unmark: (runId, dayNumber) => app.call(endpoints.unmarkNovenaDay, { runId, dayNumber }),
    runs: async () => (await app.call(endpoints.novena, JOSEPH)).runs,
    goTo: (day) => app.clock.moveTo(`${day}T09:00-05:00`),
    plants: async () => (await readGarden(app.user)).plants,
    column: (query) => app.sqlite.prepare(`SELECT ${query}`).all().flatMap(Object.values),
    async readBackup() {
      const file = await makeBackupFile(app.user, { at: TIME.startedAt, day: '2027-01-14' });
      return readBackupFile(new Blob([file.contents]));
    },
  };
}

test('day 3 of a novena started today is blocked until two days later', async () => {
  const { start, mark, clock, column } = await open();
  const run = await start();
  await expect(mark(run, 3)).rejects.toMatchObject(refusal('Day 3 opens on January 16.'));
  clock.moveTo('2027-01-15T23:59-05:00');
  await expect(mark(run, 3)).rejects.toMatchObject(refusal('Day 3 opens tomorrow.'));
  expect(column('id FROM prayerSession')).toEqual([]);
  clock.moveTo('2027-01-16T00:00-05:00');
  await mark(run, 3);
  expect(column('dayNumber, day FROM novenaDayDone')).toEqual([3, '2027-01-16']);
});

test('ten taps start one run, and log one session even on the last day', async () => {
  const { start, mark, markAll, goTo, column, plants } = await open();
  const [run] = await tenTimes(start);
  await tenTimes(() => mark(run, 1));
  expect(column('id FROM novenaRun')).toEqual([run]);
  expect(column('kind, refId, minutes FROM prayerSession')).toEqual(['novena', JOSEPH, 4]);
  goTo('2027-01-22');
  await markAll(run, NINE.slice(0, 8));
  await tenTimes(() => mark(run, 9));
  expect(column('count(*) FROM prayerSession')).toEqual([9]);
  expect(await plants()).toEqual([{ kind: 'novena', sourceId: JOSEPH, day: '2027-01-22' }]);
});

test('a run left for a year is still under way, and offers its first missed day', async () => {
  const { start, mark, goTo, call } = await open();
  await mark(await start(), 1);
  goTo('2028-01-14');
  const [{ run, theme }] = await call(novenasUnderWayApi.endpoints.novenasUnderWay);
  expect(describeRun(run, '2028-01-14')).toBe('Day 2 of 9');
  expect(theme).toBe((await call(endpoints.novena, JOSEPH)).novena.days[1].theme);
});

test('when the day ends at 03:00, 00:40 belongs to the day before', async () => {
  const { start, mark, call, clock, column } = await open({ at: '2027-01-15T00:40-05:00' });
  await call(settingsApi.endpoints.changeSettings, { dayEndsAt: 3 });
  const run = await start();
  await mark(run, 1, { ...TIME, seconds: 20 * 60 });
  await expect(mark(run, 2)).rejects.toMatchObject(refusal('Day 2 opens tomorrow.'));
  clock.moveTo('2027-01-15T03:00-05:00');
  await mark(run, 2);
  expect(column('startDay FROM novenaRun')).toEqual(['2027-01-14']);
  expect(column("day || ' ' || minutes FROM prayerSession ORDER BY day")).toEqual([
    '2027-01-14 20',
    '2027-01-15 4',
  ]);
});

test('flying west keeps what was prayed, and a run never ends before its last day', async () => {
  const app = await open({ at: '2027-01-25T09:00+09:00' });
  const run = await app.start();
  app.clock.moveTo('2027-02-02T01:00+09:00');
  await app.markAll(run, NINE.slice(1));
  app.clock.moveTo('2027-02-01T12:00-10:00');
  await app.mark(run, 9);
  await app.mark(run, 1);
  expect(await app.runs()).toMatchObject([{ status: 'completed', endedDay: '2027-02-02' }]);
  expect(app.column('day, records FROM activeDay')).toEqual(['2027-02-01', 1, '2027-02-02', 8]);
  expect(await readStreak(app.user, '2027-02-01')).toBe(1);
  await expect(app.readBackup()).resolves.toBeDefined();
});

test('undoing takes back the minutes, the day, the tick and the plant', async () => {
  const { addHabit, start, mark, markAll, unmark, goTo, sqlite, column } = await open();
  await addHabit('Pray', { link: 'prayer' });
  const run = await start();
  goTo('2027-01-21');
  await markAll(run, NINE.slice(0, 8));
  goTo('2027-01-22');
  const before = dump(sqlite, []);
  for (let toggle = 0; toggle < 3; toggle++) {
    await mark(run, 9);
    expect(column('day FROM habitCheck')).toEqual(['2027-01-21', '2027-01-22']);
    await tenTimes(() => unmark(run, 9));
    expect(dump(sqlite, [])).toEqual(before);
  }
});

test('undoing leaves a tick that another prayer of the day has earned', async () => {
  const { addHabit, start, mark, unmark, call, column } = await open();
  await addHabit('Pray', { link: 'prayer' });
  const run = await start();
  await mark(run, 1);
  const angelus = { ...TIME, id: 'a', kind: 'other', refId: 'angelus' };
  await call(prayerSessionsApi.endpoints.logPrayer, angelus);
  await unmark(run, 1);
  expect(column('habitId FROM habitCheck')).toEqual(['Pray']);
});

test('a run may wait for its feast, but cannot be backdated', async () => {
  const { start, mark } = await open({ at: '2027-03-01T09:00-05:00' });
  for (const startDay of ['2027-02-28', '2027-03-23', 'soon']) {
    await expect(start({ startDay })).rejects.toMatchObject(refusal('cannot begin'));
  }
  const run = await start({ startDay: '2027-03-10' });
  await expect(mark(run, 1)).rejects.toMatchObject(refusal('Day 1 opens on March 10.'));
});

test('deleting a run erases its intention and its name, and keeps the time prayed', async () => {
  const { start, mark, call, runs, sqlite, column } = await open();
  const runId = await start({ intention: ' For Anna’s <b>work</b>\n' });
  const tooLong = call(endpoints.setNovenaIntention, { runId, intention: 'x'.repeat(1001) });
  await expect(tooLong).rejects.toMatchObject({ field: 'intention' });
  expect(await runs()).toMatchObject([{ intention: 'For Anna’s <b>work</b>' }]);
  await mark(runId, 1);
  await call(endpoints.deleteNovenaRun, runId);
  expect(JSON.stringify(dump(sqlite, []))).not.toMatch(/Anna|joseph/);
  expect(column('minutes FROM prayerSession')).toEqual([4]);
});

const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ mark: fc.shuffledSubarray([0, ...NINE, 10]) }) },
  { weight: 2, arbitrary: fc.record({ mark: fc.constant(NINE) }) },
  { weight: 4, arbitrary: fc.record({ wait: fc.integer({ min: -1, max: 8 }) }) },
  { weight: 3, arbitrary: fc.record({ unmark: fc.constantFrom(...NINE), back: fc.nat(1) }) },
  { weight: 3, arbitrary: fc.constant({ start: true }) },
  { weight: 1, arbitrary: fc.constant({ abandon: true }) },
);

test('whatever is tapped on whatever day, the runs keep to the rules', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
      const app = await open();
      const isAllowed = (write) =>
        write.then(
          () => true,
          (failure) => (failure.refused ? false : Promise.reject(failure)),
        );
      const model = [];
      const isActive = (run) => !run.abandoned && run.done.size < 9;
      let today = 0;
      for (const { start, wait = 0, mark = [], unmark, back = 0, abandon } of [
        { start: true },
        ...steps,
      ]) {
        app.goTo(addDays('2027-01-14', (today += wait)));
        if (start) {
          const id = await app.start();
          if (!model.some(isActive)) model.push({ id, start: today, done: new Set() });
        }
        const run = model.at(-1 - back) ?? model[0];
        for (const number of mark) {
          const isOpen = isActive(run) && NINE.includes(number) && today >= run.start + number - 1;
          expect(await isAllowed(app.mark(run.id, number))).toBe(isOpen || run.done.has(number));
          if (isOpen) run.done.add(number);
        }
        if (unmark) {
          const makesTwoActive = run.done.size === 9 && model.some(isActive);
          expect(await isAllowed(app.unmark(run.id, unmark))).toBe(!makesTwoActive);
          if (!makesTwoActive) run.done.delete(unmark);
        }
        if (abandon) {
          await app.call(endpoints.abandonNovena, run.id);
          run.abandoned ||= isActive(run);
        }
      }
      const statuses = model.map((run) =>
        isActive(run) ? 'active' : run.abandoned ? 'abandoned' : 'completed',
      );
      const days = model.reduce((sum, { done }) => sum + done.size, 0);
      expect(app.column('status FROM novenaRun ORDER BY rowid')).toEqual(statuses);
      expect(app.column('count(*) FROM novenaDayDone')).toEqual([days]);
      expect(app.column('count(*) FROM prayerSession')).toEqual([days]);
      expect(await app.plants()).toHaveLength(model.filter(({ done }) => done.size === 9).length);
      await expect(app.readBackup()).resolves.toBeDefined();
    }),
    { numRuns: 40 },
  );
}, 60_000);
