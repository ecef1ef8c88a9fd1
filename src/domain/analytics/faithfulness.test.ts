import * as fc from 'fast-check';

import { addDays } from '../day';
import { EVERY_DAY } from '../habits/schedule';
import { faithfulnessOver } from './faithfulness';

// The Sundays of January 2027 are the 3rd, 10th, 17th, 24th and 31st.
const january = (date) => addDays('2026-12-31', date);
const from = (date, schedule, paused = false) => ({ fromDay: january(date), schedule, paused });
const weekly = (times) => ({ kind: 'weekly', times });
const monthly = (times) => ({ kind: 'monthly', times });

const judge = (periods, ticks, today, first = 1, last = 31) =>
  faithfulnessOver({ first: january(first), last: january(last) }, january(today))(
    periods,
    ticks.map(january),
  );

test.each([
  ['today is not missed', [from(3, EVERY_DAY)], [3], 5, [1, 2, 0]],
  ['today counts once kept', [from(3, EVERY_DAY)], [3, 5], 5, [2, 3, 0]],
  [
    'archived days are not due',
    [from(3, EVERY_DAY), from(5, EVERY_DAY, true)],
    [3, 4],
    20,
    [2, 2, 0],
  ],
  ['a tick before the habit began is extra', [from(3, EVERY_DAY)], [1], 3, [0, 0, 1]],
  ['a week lacks nothing until it is over', [from(3, weekly(3))], [4], 9, [1, 1, 0]],
  ['a finished week owes its quota', [from(3, weekly(3))], [4], 10, [1, 3, 0]],
  ['a full week does not pay for an empty one', [from(3, weekly(1))], [4, 5], 17, [1, 2, 1]],
  ['a week joined late owes only its share', [from(7, weekly(3))], [8], 10, [1, 1, 0]],
  [
    'saving the same quota again changes nothing',
    [from(3, weekly(2)), from(6, weekly(2))],
    [4],
    10,
    [1, 2, 0],
  ],
  ['a month lacks nothing on its last day', [from(1, monthly(1))], [], 31, [0, 0, 0]],
  ['a finished month owes its quota', [from(1, monthly(1))], [], 32, [0, 1, 0]],
])('%s', (_name, periods, ticks, today, [kept, due, extra]) => {
  expect(judge(periods, ticks, today)).toEqual({ kept, due, extra });
});

test('wherever a span is cut, its parts add up to it and no tick counts twice', async () => {
  const date = fc.integer({ min: 1, max: 70 });
  const schedule = fc.constantFrom(EVERY_DAY, weekly(1), weekly(4), monthly(2));
  const changes = fc.uniqueArray(fc.tuple(date, schedule, fc.boolean()), {
    selector: ([day]) => day,
  });
  await fc.assert(
    fc.asyncProperty(
      changes,
      fc.uniqueArray(date),
      date,
      date,
      async (changed, ticks, today, cut) => {
        const periods = changed.toSorted(([a], [b]) => a - b).map((change) => from(...change));
        const [whole, before, after] = [
          [1, 71],
          [1, cut],
          [cut + 1, 71],
        ].map((ends) => judge(periods, ticks, today, ...ends));
        for (const figure of ['kept', 'due', 'extra'])
          expect(before[figure] + after[figure]).toBe(whole[figure]);
        expect(whole.extra).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});
