import { startTestApp } from '../../test/app';
import { bookBySlug } from '../domain/scripture/books';
import { bibleApi } from './bible';
import { plansApi } from './plans';

const { endpoints } = plansApi;
const MARK = bookBySlug('mark').id;
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

async function start(options?) {
  const app = await startTestApp(options);
  return {
    ...app,
    async finish(planId, dayNumbers) {
      for (const dayNumber of dayNumbers)
        await app.call(endpoints.finishPlanDay, { planId, dayNumber });
    },
    unmark: (planId, dayNumber) => app.call(endpoints.unmarkPlanDay, { planId, dayNumber }),
    offered: async () =>
      (await app.call(endpoints.planAssignments)).map(({ plan, day }) => [plan.id, day.number]),
    column: (query) => app.sqlite.prepare(`SELECT ${query}`).all().flatMap(Object.values),
  };
}

test('someone back on day 20 is offered day 11, and can shift it to today', async () => {
  const { finish, sqlite } = await start({ at: '2027-01-01T09:00-05:00' });
  await finish('matthew', upTo(10));
  const later = await start({ sqlite, at: '2027-01-20T09:00-05:00' });
  expect(await later.offered()).toEqual([['matthew', 11]]);
  await later.call(endpoints.shiftPlan, { id: 'matthew', dayCount: 30 });
  const { run } = await later.call(endpoints.plan, 'matthew');
  expect(run).toMatchObject({ startDay: '2027-01-10', doneDays: upTo(10) });
});

test('two plans keep their own places across a restart', async () => {
  const { call, finish, sqlite } = await start();
  await finish('mark', upTo(4));
  await Promise.all([call(endpoints.startPlan, 'mercy'), call(endpoints.startPlan, 'mercy')]);
  expect(await (await start({ sqlite })).offered()).toEqual([
    ['mark', 5],
    ['mercy', 1],
  ]);
});

test('a day ticks Scripture, and a chapter is read only once the run has covered it', async () => {
  const { addHabit, finish, column } = await start();
  await addHabit('Scripture', { link: 'scripture' });
  await finish('mark', [2]);
  expect(column('habitId FROM habitCheck')).toEqual(['Scripture']);
  expect(column('chapter FROM chapterRead')).toEqual([]);
  await finish('mark', [1, 1]);
  expect(column('chapter FROM chapterRead')).toEqual([1]);
});

test('unmarking takes back what finishing did today, and nothing else', async () => {
  const { addHabit, finish, unmark, column, sqlite } = await start();
  await addHabit('Scripture', { link: 'scripture' });
  await finish('mark', [10]);
  await unmark('mark', 10);
  expect(column('day FROM activeDay')).toEqual([]);

  const earlier = await start({ sqlite, at: '2027-01-14T07:00-05:00' });
  await earlier.call(bibleApi.endpoints.markChapterRead, { bookId: MARK, chapter: 7 });
  await finish('mark', [10]);
  await unmark('mark', 10);
  expect(column('chapter FROM chapterRead')).toEqual([7]);
  expect(column('habitId FROM habitCheck')).toEqual(['Scripture']);
});

test('unmarking an earlier day reopens the plan and leaves that day active', async () => {
  const { finish, sqlite, column } = await start();
  await finish('first-week', upTo(7));
  const later = await start({ sqlite, at: '2027-01-20T09:00-05:00' });
  await later.unmark('first-week', 2);
  expect(await later.offered()).toEqual([['first-week', 2]]);
  expect(column('completedDay FROM planRun')).toEqual([null]);
  expect(column('day FROM activeDay')).toEqual(['2027-01-14']);
});

test('resetting keeps a finished run and the chapters read, and drops an unfinished run', async () => {
  const { call, finish, column, offered } = await start();
  await finish('first-week', upTo(7));
  expect(await offered()).toEqual([]);
  await call(endpoints.resetPlan, 'first-week');
  await finish('first-week', [1]);
  expect(await offered()).toEqual([['first-week', 2]]);
  await call(endpoints.resetPlan, 'first-week');
  expect(column('completedDay, current FROM planRun')).toEqual(['2027-01-14', 0]);
  expect(column('chapter FROM chapterRead')).toEqual([1, 23]);
});

test('a day that the plan lacks is refused', async () => {
  const { finish, column } = await start();
  await expect(finish('first-week', [8])).rejects.toMatchObject({ refused: true });
  expect(column('id FROM planRun')).toEqual([]);
});

test('the Bible in a year fills the whole Atlas', async () => {
  const { finish, column } = await start();
  await finish('bible-in-a-year', upTo(365));
  expect(column('count(*) FROM chapterRead')).toEqual([1334]);
}, 120_000);
