import { startTestApp } from '../../test/app';
import { writeSampleHistory } from '../../test/sample-history';
import { axisTop } from '../domain/analytics/series';
import { calendarChoiceFor } from '../domain/liturgy/calendar-choice';
import { analyticsApi } from './analytics';
import { habitsApi } from './habits';
import { progressApi } from './progress';

const { report, seasonPeriod } = analyticsApi.endpoints;
const { setTick } = habitsApi.endpoints;

test('four Sundays stay 4 of 4 after the habit is made daily', async () => {
  const app = await startTestApp({ at: '2027-01-03T09:00-05:00' });
  await app.addHabit('Mass', { schedule: { kind: 'weekdays', targetWeekdays: [0] } });
  app.clock.moveTo('2027-01-31T09:00-05:00');
  for (const date of ['03', '10', '17', '24']) {
    await app.call(setTick, { habitId: 'Mass', day: `2027-01-${date}`, done: true });
  }
  await app.addHabit('Mass');
  const habitsTo = async (last) =>
    (await app.call(report, { first: '2027-01-03', last, today: '2027-02-03' })).habits;
  expect(await habitsTo('2027-01-30')).toMatchObject([{ kept: 4, due: 4 }]);
  expect(await habitsTo('2027-02-06')).toMatchObject([{ kept: 4, due: 7 }]);
});

test('the streak carries in from before the week, and a day not yet come waits', async () => {
  const app = await startTestApp({ at: '2027-01-15T09:00-05:00' });
  await app.addHabit('Angelus');
  for (const date of ['08', '09', '10', '12', '13', '15']) {
    await app.call(setTick, { habitId: 'Angelus', day: `2027-01-${date}`, done: true });
  }
  const week = await app.call(report, {
    first: '2027-01-10',
    last: '2027-01-16',
    today: '2027-01-14',
  });
  expect(week.streak).toEqual({ now: 2, longest: 3, values: [3, 0, 1, 2, 2] });
  expect(week.activeDays).toBe(3);
});

test.each([
  ['a week', '2026-12-27', '2027-01-02', 7],
  ['a month', '2026-02-01', '2026-02-28', 28],
  ['Ordinary Time', '2026-05-25', '2026-11-28', 27],
  ['a year', '2026-01-01', '2026-12-31', 12],
])('the charts of %s add up to the records', async (_name, first, last, points) => {
  const app = await startTestApp();
  await writeSampleHistory(app.user, { lastDay: '2027-01-14', days: 400, habits: 2 });
  const shown = await app.call(report, { first, last, today: '2027-01-14' });
  const recorded = (figure, table, condition = 'true') =>
    app.sqlite
      .prepare(`SELECT ${figure} AS n FROM ${table} WHERE ${condition} AND day BETWEEN ? AND ?`)
      .get(first, last).n;

  expect(shown.buckets).toHaveLength(points);
  for (const [{ total, values }, expected] of [
    [shown.minutes, recorded('sum(minutes)', 'prayerSession')],
    [shown.chapters, recorded('count(*)', 'chapterRead')],
    [shown.service, recorded('total(hours)', 'logEntry', "type = 'service'")],
  ]) {
    expect([total, values.reduce((sum, value) => sum + value)]).toEqual([expected, expected]);
  }
  expect(shown.masses.total).toBe(recorded('count(*)', 'logEntry', "type = 'mass'"));
  expect(shown.confessions.total).toBe(
    recorded('count(*)', 'sacramentEvent', "type = 'confession'"),
  );
});

test.each(['2027-01-10', '2027-01-14'])(
  'on %s Progress charts twelve weeks of prayer',
  async (today) => {
    const app = await startTestApp();
    await writeSampleHistory(app.user, { lastDay: '2027-01-14', days: 100, habits: 1 });
    const prayed = (first, last) =>
      app.sqlite
        .prepare('SELECT sum(minutes) AS n FROM prayerSession WHERE day BETWEEN ? AND ?')
        .get(first, last).n;
    const { minutes } = await app.call(progressApi.endpoints.recentPrayer, today);
    expect(minutes).toHaveLength(12);
    expect(minutes[0]).toBe(prayed('2026-10-25', '2026-10-31'));
    expect(minutes[11]).toBe(prayed('2027-01-10', today));
  },
);

test('a season runs between the days of its neighbours', async () => {
  const app = await startTestApp();
  const season = (day) =>
    app.call(seasonPeriod, { day, today: '2027-03-01', choice: calendarChoiceFor('US') });
  expect(await season('2027-03-01')).toMatchObject({ title: 'This Lent', first: '2027-02-10' });
  expect(await season('2026-11-29')).toEqual({
    title: 'Advent',
    first: '2026-11-29',
    last: '2026-12-24',
  });
  expect(await season('2026-11-28')).toMatchObject({ first: '2026-05-25', last: '2026-11-28' });
  expect(await season('2019-06-01')).toBeNull();
});

test('an axis ends at a round number', () => {
  expect([0.5, 1, 2.5, 7, 9, 13, 25, 101, 3653].map(axisTop)).toEqual([
    2, 2, 4, 8, 10, 16, 30, 120, 4000,
  ]);
});
