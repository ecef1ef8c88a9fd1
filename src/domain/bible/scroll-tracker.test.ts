import { createScrollTracker } from './scroll-tracker';

const SCREEN = 600;
const FOOT = 150;

/** A page whose heading and verses are each 100 high. */
function open(verseCount, landing = 0) {
  const tracker = createScrollTracker(verseCount, landing);
  let contentHeight;
  function layOut(height) {
    contentHeight = (verseCount + 1) * height + FOOT;
    const pins = Array.from({ length: verseCount + 1 }, (_, block) =>
      tracker.measure(block, height),
    );
    return pins.findLast((pin) => pin !== null);
  }
  const landedAt = layOut(100);
  const scrollTo = (offset) => tracker.scroll({ offset, height: SCREEN, contentHeight });
  return { landedAt, layOut, scrollTo };
}

test('scrolling to the end arrives once', () => {
  const { scrollTo } = open(20);
  expect(scrollTo(1000)).toEqual({ verseIndex: 9, arrives: false, finished: false });
  expect(scrollTo(1550)).toMatchObject({ arrives: true, finished: true });
  expect(scrollTo(1650)).toMatchObject({ arrives: false, finished: true });
  expect(scrollTo(500)).toEqual({ verseIndex: 4, arrives: false, finished: false });
});

test('a short chapter that only bounces has not been scrolled', () => {
  expect(open(2).scrollTo(80)).toBeNull();
});

test('landing on the last verse does not arrive, nor does a nudge from there', () => {
  const { landedAt, scrollTo } = open(20, 20);
  expect(scrollTo(landedAt)).toBeNull();
  expect(scrollTo(1600).arrives).toBe(false);
  expect(scrollTo(1650).arrives).toBe(false);
});

test('reading on from a link to the end arrives', () => {
  const { landedAt, scrollTo } = open(20, 8);
  expect(landedAt).toBe(794);
  expect(scrollTo(landedAt)).toBeNull();
  expect(scrollTo(1650).arrives).toBe(true);
});

test('larger type keeps the same verse at the top', () => {
  const { layOut, scrollTo } = open(20);
  scrollTo(1000);
  expect(layOut(150)).toBe(1494);
  // Where the page stood when only the first four blocks had been measured again.
  expect(scrollTo(1194)).toBeNull();
  expect(scrollTo(1494)).toBeNull();
  expect(layOut(0)).toBeUndefined();
});
