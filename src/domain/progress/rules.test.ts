import * as fc from 'fast-check';

import { bonsaiStage, crossJourney, cupFill } from './rules';

test.each([
  [0, 0, 0],
  [2, 0, 0],
  [1, 4, 0.25],
  [5, 4, 1],
])('%i checks of %i targeted fill the Cup to %f', (checks, targeted, fill) => {
  expect(cupFill(checks, targeted)).toBe(fill);
});

test('the Cross Journey loses no day', async () => {
  await fc.assert(
    fc.property(fc.nat(20_000), (credited) => {
      const { tier, days } = crossJourney(credited);
      expect((tier - 1) * 40 + days).toBe(credited);
      expect(days).toBeLessThan(40);
    }),
  );
});

test('the Bonsai grows a stage each week, up to the sixth', () => {
  expect([0, 6, 7, 41, 42, 400].map(bonsaiStage)).toEqual([0, 0, 1, 5, 6, 6]);
});
