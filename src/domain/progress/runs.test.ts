import * as fc from 'fast-check';

import { addDays, eachDay } from '../day';
import { runsOf } from './runs';

test('the runs hold exactly the days, and none could be longer', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(eachDay({ first: '2028-02-10', last: '2028-03-20' })),
      async (days) => {
        const runs = runsOf(days);
        expect(runs.flatMap(eachDay)).toEqual(days);
        for (const { last } of runs) expect(days).not.toContain(addDays(last, 1));
      },
    ),
    { seed: 7 },
  );
});
