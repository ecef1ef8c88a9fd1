import * as fc from 'fast-check';

import { momentAt } from '../../../test/fake-clock';
import { addDays, eachDay, weekdayOf } from '../day';
import { WEEKDAYS } from '../day-format';
import { NO_TICKS } from '../habits/checklist';
import { stampAt, wallClock } from '../moment';
import { planAlarms } from './alarms';
import { habitDue, runDue } from './reminder';

const SEEDED = { seed: 64, numRuns: 150 };

const time = fc
  .tuple(fc.oneof(fc.nat(4), fc.nat(23)), fc.constantFrom(0, 30))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

const situation = ({ maxLength, silentDays }) =>
  fc
    .record({
      halfHours: fc.nat(2 * 365 * 48),
      utcOffsetMinutes: fc.constantFrom(-600, -300, 0, 330, 840),
      dayEndsAt: fc.nat(4),
      drafts: fc.array(
        fc.record({
          time,
          silentDays,
          weekdays: fc.oneof(fc.constant(WEEKDAYS), fc.subarray([...WEEKDAYS], { minLength: 1 })),
        }),
        { maxLength, size: 'max' },
      ),
    })
    .map(({ halfHours, utcOffsetMinutes, dayEndsAt, drafts }) => {
      const now = { epochMs: Date.UTC(2027, 0, 1) + halfHours * 1_800_000, utcOffsetMinutes };
      const reminders = drafts.map(({ time, silentDays, weekdays }, index) => ({
        id: `r${index}`,
        time,
        subject: { kind: 'plan', id: 'gospels' },
        due: { from: addDays(stampAt(now, dayEndsAt).day, silentDays), weekdays },
      }));
      const alarms = planAlarms(reminders, now, { dayEndsAt, appLock: false });
      return { now, dayEndsAt, reminders, alarms };
    });

/** Walks the wall clock with the app closed: what the phone rings, and what the person asked for. */
function live({ now, dayEndsAt, reminders, alarms }, dayCount) {
  const first = wallClock(now).slice(0, 10);
  const [rung, wanted] = [[], []];
  for (const date of eachDay({ first, last: addDays(first, dayCount) })) {
    const weekday = weekdayOf(date);
    const ahead = ({ time }) => date > first || `${date}T${time}` > wallClock(now);
    for (const { time, days, reminderId } of alarms.filter(ahead)) {
      if (days.kind === 'daily' || days.weekday === weekday || days.date === date) {
        rung.push(`${date}T${time} ${reminderId}`);
      }
    }
    for (const { id, time, due } of reminders.filter(ahead)) {
      const { day } = stampAt(momentAt(`${date}T${time}+00:00`), dayEndsAt);
      if (day >= due.from && due.weekdays.includes(weekdayOf(day))) {
        wanted.push(`${date}T${time} ${id}`);
      }
    }
  }
  return { rung: rung.sort(), wanted: wanted.sort() };
}

const holds = (situations, check) => fc.assert(fc.property(situation(situations), check), SEEDED);

test('four reminders, done today or not, ring exactly as asked for seven weeks unopened', async () => {
  await holds({ maxLength: 4, silentDays: fc.nat(1) }, (given) => {
    const { rung, wanted } = live(given, 49);
    expect(rung).toEqual(wanted);
  });
});

test('with nothing done ahead of its time, reminders ring for ever', async () => {
  await holds({ maxLength: 9, silentDays: fc.constant(0) }, (given) => {
    expect(given.alarms.filter(({ days }) => days.kind === 'once')).toEqual([]);
    const { rung, wanted } = live(given, 21);
    expect(rung).toEqual(wanted);
  });
});

test('any number fit in 64, never ring for what is done, and say so before one is missed', async () => {
  let overflows = 0;
  await holds({ maxLength: 20, silentDays: fc.oneof(fc.nat(1), fc.nat(31)) }, (given) => {
    const { alarms } = given;
    expect(alarms.length).toBeLessThanOrEqual(64);
    expect(new Set(alarms.map(({ id }) => id)).size).toBe(alarms.length);

    const { rung, wanted } = live(given, 49);
    const renewal = rung.find((ring) => ring.endsWith('null'));
    const beforeRenewal = (ring) => !renewal || ring.slice(0, 16) < renewal.slice(0, 16);
    expect(rung.filter((ring) => ring !== renewal && !wanted.includes(ring))).toEqual([]);
    expect(rung.filter(beforeRenewal)).toEqual(wanted.filter(beforeRenewal));
    if (renewal) overflows++;
  });
  expect(overflows).toBeGreaterThan(20);
});

const THURSDAY = '2027-01-14';
const doneAt = '2027-01-14T12:00:00.000Z';

test.each([
  [{ kind: 'weekly', times: 3 }, { othersInWeek: 2 }, THURSDAY],
  [{ kind: 'weekly', times: 3 }, { othersInWeek: 1, doneAt }, '2027-01-15'],
  [{ kind: 'weekly', times: 3 }, { othersInWeek: 2, doneAt }, '2027-01-17'],
  [{ kind: 'monthly', times: 1 }, { othersInMonth: 1 }, '2027-02-01'],
])('a habit kept %j with %j is next due on %s', (schedule, tally, from) => {
  expect(habitDue(schedule, { ...NO_TICKS, ...tally }, THURSDAY).from).toBe(from);
});

test.each([
  ['begins next week', '2027-01-21', {}, '2027-01-21'],
  ['is behind', '2027-01-01', { 1: '2027-01-01' }, THURSDAY],
  ['is behind, but was prayed today', '2027-01-01', { 1: THURSDAY }, '2027-01-15'],
  [
    'was read ahead',
    '2027-01-13',
    { 1: '2027-01-13', 2: '2027-01-13', 3: '2027-01-13' },
    '2027-01-16',
  ],
  ['has a day skipped', '2027-01-13', { 2: '2027-01-13', 3: '2027-01-13' }, THURSDAY],
])('a run that %s', (_, startDay, days, from) => {
  const done = Object.entries(days).map(([number, day]) => ({ dayNumber: Number(number), day }));
  expect(runDue({ startDay, done }, THURSDAY).from).toBe(from);
});
