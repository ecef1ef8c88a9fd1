import * as fc from 'fast-check';

import { balance, sum } from './balance';

const stream = (lengths) => lengths.map((words, index) => ({ words, index }));

test('days are equal in words, whatever the number of chapters', () => {
  const [days] = balance([stream([100, 100, 100, 300, 150, 150])], 3);
  expect(days.map((day) => day.length)).toEqual([3, 1, 2]);
});

test('a sparse stream falls on the days that the other leaves short', () => {
  const [main, side] = balance([stream([500, 300, 500, 300]), stream([200, 200])], 4);
  const totals = main.map((day, index) => sum([...day, ...side[index]].map(({ words }) => words)));
  expect(totals).toEqual([500, 500, 500, 500]);
});

test('every portion is read once and in order, and no day is empty if it need not be', async () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 2500 }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(
    fc.property(
      fc.array(lengths, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 1, max: 30 }),
      (all, dayCount) => {
        const streams = all.map(stream);
        for (const [index, days] of balance(streams, dayCount).entries()) {
          expect(days).toHaveLength(dayCount);
          expect(days.flat()).toEqual(streams[index]);
          if (streams[index].length >= dayCount) expect(days).not.toContainEqual([]);
        }
      },
    ),
    { seed: 24 },
  );
});
