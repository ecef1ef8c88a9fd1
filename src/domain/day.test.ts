import * as fc from 'fast-check';

import { momentAt } from '../../test/fake-clock';
import { addDays, daysBetween, isDay, monthOf, monthSpan, weekdayOf, weekSpan } from './day';
import { stampAt } from './moment';

const anyDay = fc.integer({ min: 0, max: 30_000 }).map((count) => addDays('2000-01-01', count));

test('adding days and counting them agree', async () => {
  await fc.assert(
    fc.property(anyDay, fc.integer({ min: -5000, max: 5000 }), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
      expect(weekdayOf(addDays(day, count * 7))).toBe(weekdayOf(day));
    }),
  );
});

test('a day lies within its week and its month', async () => {
  await fc.assert(
    fc.property(anyDay, (day) => {
      for (const { first, last } of [weekSpan(day), monthSpan(monthOf(day))]) {
        expect(first <= day && day <= last).toBe(true);
      }
      expect(weekdayOf(weekSpan(day).first)).toBe(0);
      expect(addDays(monthSpan(monthOf(day)).last, 1)).toMatch(/-01$/);
    }),
  );
});

test.each(['2027-02-29', '2027-13-01', '2027-1-4', '2027-01-14T00:00', '', null])(
  '%j is no day',
  (value) => {
    expect(isDay(value)).toBe(false);
  },
);

test.each([
  ['2027-01-15T00:00-05:00', 0, '2027-01-15'],
  ['2027-01-15T00:40-05:00', 3, '2027-01-14'],
  ['2027-01-15T03:00-05:00', 3, '2027-01-15'],
  ['2027-03-14T03:00-04:00', 3, '2027-03-14'],
  ['2027-01-01T03:59+05:45', 4, '2026-12-31'],
])('%s, when the day ends at %i, belongs to %s', (local, dayEndsAt, day) => {
  expect(stampAt(momentAt(local), dayEndsAt).day).toBe(day);
});
