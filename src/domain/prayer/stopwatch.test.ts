import * as fc from 'fast-check';

import { createStopwatch } from './stopwatch';

function start(seconds = 0) {
  let now = 0;
  const stopwatch = createStopwatch(() => now, seconds, 300);
  stopwatch.setRunning(true);
  return { ...stopwatch, pass: (more) => (now += more * 1000) };
}

test('a phone left lying on one bead for an hour adds only the limit', () => {
  const { pass, read } = start(120);
  pass(3600);
  expect(read()).toBe(420);
  pass(15);
  expect(read()).toBe(435);
});

test('time in another app does not count, and a clock set back takes none away', () => {
  const { pass, read, setRunning } = start();
  pass(20);
  setRunning(false);
  pass(200);
  setRunning(true);
  pass(-3600);
  expect(read()).toBe(20);
});

test('pauses within the limit count in full', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(300)), async (pauses) => {
      const { pass, read } = start();
      let total = 0;
      for (const pause of pauses) {
        pass(pause);
        expect(read()).toBe((total += pause));
      }
    }),
    { seed: 7 },
  );
});
