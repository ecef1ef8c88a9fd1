import { startTestApp } from '../../test/app';
import { countCreditedDays } from '../data/activity';
import { finishPractice, withdrawPractice } from '../data/habits/practices';
import { addDays, eachDay } from '../domain/day';
import { checklist, countTargeted } from '../domain/habits/checklist';
import { EVERY_DAY } from '../domain/habits/schedule';
import { crossJourney } from '../domain/progress/rules';
import { stampNow } from './backup';
import { habitsApi } from './habits';
import { session } from './session';

const { endpoints } = habitsApi;
const SUNDAYS = { kind: 'weekdays', targetWeekdays: [0] };

async function start(at?) {
  const app = await startTestApp({ at });
  const today = () => session.selectors.selectToday(app.store.getState());
  return {
    ...app,
    today,
    tick: (habitId, day = today(), done = true) =>
      app.call(endpoints.setTick, { habitId, day, done }),
    streak: () => app.call(endpoints.streak, today()),
    ticks: () =>
      app.sqlite
        .prepare('SELECT habitId, day FROM habitCheck ORDER BY id')
        .all()
        .map(({ habitId, day }) => `${habitId} ${day}`),
    notice: () => app.store.getState().session.notice?.message,
  };
}

describe('days', () => {
  test('the streak runs through the spring clock change', async () => {
    const app = await start('2027-03-13T23:30-05:00');
    await app.addHabit('Angelus');
    for (const at of [
      '2027-03-13T23:30-05:00',
      '2027-03-14T23:30-04:00',
      '2027-03-15T00:10-04:00',
    ]) {
      app.clock.moveTo(at);
      await app.tick('Angelus');
    }
    expect(await app.streak()).toBe(3);
  });

  test('both 01:30s of the autumn clock change are one day', async () => {
    const app = await start('2027-11-07T01:30-04:00');
    await app.tick((await app.addHabit('Angelus')).id);
    app.clock.moveTo('2027-11-07T01:30-05:00');
    await app.tick((await app.addHabit('Examen')).id);
    expect(await countCreditedDays(app.user)).toBe(1);
  });

  test('after flying west both ticks keep their dates and the streak is 1', async () => {
    const app = await start('2027-02-01T20:00+09:00');
    await app.tick((await app.addHabit('Angelus')).id);
    app.clock.moveTo('2027-02-02T01:00+09:00');
    await app.tick('Angelus');
    app.clock.moveTo('2027-02-01T14:00-10:00');
    expect(app.ticks()).toEqual(['Angelus 2027-02-01', 'Angelus 2027-02-02']);
    expect(await app.streak()).toBe(1);
  });

  test('a streak ends yesterday until today is active, and breaks the day after', async () => {
    const app = await start();
    await app.tick((await app.addHabit('Angelus')).id, '2027-01-13');
    expect(await app.streak()).toBe(1);
    app.clock.moveTo('2027-01-15T00:00-05:00');
    expect(await app.streak()).toBe(0);
  });

  test('left open overnight, today and its ticks move on to the new day', async () => {
    const app = await start('2027-01-14T23:58-05:00');
    await app.addHabit('Rosary', { link: 'rosary' });
    await app.addHabit('Angelus');
    app.clock.moveTo('2027-01-15T07:00-05:00');
    await app.tick('Angelus');
    await app.call(endpoints.confirmPractice, 'rosary');
    expect(app.ticks()).toEqual(['Angelus 2027-01-15', 'Rosary 2027-01-15']);
  });

  test('a future day cannot be ticked', async () => {
    const app = await start();
    await app.addHabit('Angelus');
    await expect(app.tick('Angelus', '2027-01-15')).rejects.toMatchObject({ refused: true });
    expect(app.ticks()).toEqual([]);
  });
});

describe('names', () => {
  test.each(['rosary ', ' ROSARY', 'Rosary\u00A0'])('%j is refused beside Rosary', async (name) => {
    const app = await start();
    await app.addHabit('Rosary');
    await expect(app.addHabit(name)).rejects.toMatchObject({
      field: 'name',
      message: 'You already have a habit named “Rosary”.',
    });
  });

  test('restoring into a taken name is refused with the reason', async () => {
    const app = await start();
    await app.addHabit('Rosary');
    await app.call(endpoints.setArchived, { id: 'Rosary', archived: true });
    await app.addHabit('rosary');
    await expect(
      app.call(endpoints.setArchived, { id: 'Rosary', archived: false }),
    ).rejects.toBeTruthy();
    expect(app.notice()).toContain('You already have a habit named “rosary”');
  });

  test.each(['', '   ', '\0\x1B', 'x'.repeat(41)])('%j is no name', async (name) => {
    await expect((await start()).addHabit(name)).rejects.toMatchObject({ field: 'name' });
  });
});

test('past days keep the schedule that they had', async () => {
  const app = await start('2027-01-03T09:00-05:00');
  await app.addHabit('Mass', { schedule: SUNDAYS });
  app.clock.moveTo('2027-01-31T09:00-05:00');
  await app.addHabit('Mass', { schedule: EVERY_DAY });
  app.clock.moveTo('2027-02-02T09:00-05:00');
  await app.call(endpoints.setArchived, { id: 'Mass', archived: true });
  const habits = await app.call(endpoints.habits);
  const due = eachDay({ first: '2027-01-01', last: '2027-02-07' }).filter((day) =>
    countTargeted(habits, day),
  );
  expect(due.map((day) => day.slice(5))).toEqual([
    '01-03',
    '01-10',
    '01-17',
    '01-24',
    '01-31',
    '02-01',
  ]);
});

test('a weekly habit is listed and counted, but never targeted', async () => {
  const app = await start('2027-02-02T09:00-05:00');
  await app.addHabit('Reading', { schedule: { kind: 'weekly', times: 3 } });
  for (const day of ['2027-01-30', '2027-01-31', '2027-02-01']) await app.tick('Reading', day);
  const { tallies } = await app.call(endpoints.tallies, app.today());
  expect(checklist(await app.call(endpoints.habits), tallies, app.today())).toMatchObject([
    { targeted: false, tally: { doneAt: null, othersInWeek: 2, othersInMonth: 1 } },
  ]);
});

test('unticking takes back a day’s credit, and deleting the habit does not', async () => {
  const app = await start();
  await app.addHabit('Angelus');
  for (let back = 0; back < 40; back++) await app.tick('Angelus', addDays(app.today(), -back));
  const cross = async () => crossJourney(await countCreditedDays(app.user));
  expect(await cross()).toEqual({ tier: 2, days: 0 });
  await app.tick('Angelus', app.today(), false);
  expect(await cross()).toEqual({ tier: 1, days: 39 });
  await app.call(endpoints.deleteHabit, 'Angelus');
  expect(app.ticks()).toEqual([]);
  expect(await cross()).toEqual({ tier: 1, days: 39 });
});

test('habits are reordered', async () => {
  const app = await start();
  for (const name of ['A', 'B', 'C']) await app.addHabit(name);
  await app.call(endpoints.moveHabit, { id: 'C', by: -1 });
  await app.call(endpoints.moveHabit, { id: 'A', by: -1 });
  expect((await app.call(endpoints.habits)).map((habit) => habit.name)).toEqual(['A', 'C', 'B']);
});

describe('linked habits', () => {
  test('finishing ticks exactly the live habits linked to it, once', async () => {
    const app = await start();
    await app.addHabit('Mercy', { link: 'chaplet:divine-mercy' });
    await app.addHabit('Any', { link: 'chaplet' });
    await app.addHabit('Sorrows', { link: 'chaplet:seven-sorrows' });
    await app.addHabit('Old', { link: 'chaplet' });
    await app.call(endpoints.setArchived, { id: 'Old', archived: true });
    await app.call(endpoints.confirmPractice, 'chaplet:divine-mercy');
    await app.call(endpoints.confirmPractice, 'chaplet:divine-mercy');
    expect(app.ticks().sort()).toEqual(['Any 2027-01-14', 'Mercy 2027-01-14']);
  });

  test('withdrawing leaves a tick earned under an earlier link', async () => {
    const app = await start();
    await app.addHabit('Sunday', { link: 'rosary' });
    await finishPractice(app.user, 'rosary', app.store.dispatch(stampNow()));
    await app.addHabit('Sunday', { link: 'mass' });
    await withdrawPractice(app.user, 'mass', app.today());
    expect(app.ticks()).toEqual(['Sunday 2027-01-14']);
  });

  test('withdrawing leaves a tick made by hand', async () => {
    const app = await start();
    await app.tick((await app.addHabit('Sunday Mass', { link: 'mass' })).id);
    await app.addHabit('Daily Mass', { link: 'mass' });
    await finishPractice(app.user, 'mass', app.store.dispatch(stampNow()));
    await withdrawPractice(app.user, 'mass', app.today());
    expect(app.ticks()).toEqual(['Sunday Mass 2027-01-14']);
  });
});

test('a tick shows at once, and is taken back with a message if it cannot be written', async () => {
  const app = await start();
  await app.addHabit('Angelus');
  await app.store.dispatch(endpoints.tallies.initiate(app.today()));
  const shown = () =>
    endpoints.tallies.select(app.today())(app.store.getState()).data.tallies.Angelus;
  app.sqlite.exec('PRAGMA query_only = ON');
  const ticking = app.tick('Angelus').catch(() => 'failed');
  while (!shown() && !app.notice()) await Promise.resolve();
  expect(shown().doneAt).toBe('2027-01-14T14:00:00.000Z');
  expect(await ticking).toBe('failed');
  expect(shown()).toBeUndefined();
  expect(app.notice()).toContain('That could not be saved.');
});
