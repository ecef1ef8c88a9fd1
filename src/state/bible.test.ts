import { startTestApp } from '../../test/app';
import { countCreditedDays } from '../data/activity';
import { tally } from '../domain/bible/atlas';
import { describeUnmarking } from '../domain/bible/readings';
import { bookBySlug, BOOKS } from '../domain/scripture/books';
import { verseKey } from '../domain/scripture/verse-key';
import { bibleApi } from './bible';
import { habitsApi } from './habits';

const { endpoints } = bibleApi;
const JONAH = bookBySlug('jonah');
const jonah = (chapter) => ({ bookId: JONAH.id, chapter });

async function start() {
  const app = await startTestApp();
  return {
    ...app,
    mark: (chapter) => app.call(endpoints.markChapterRead, jonah(chapter)),
    unmark: (chapter, todayOnly = false) =>
      app.call(endpoints.unmarkChapter, { ...jonah(chapter), todayOnly }),
    ticks: () =>
      app.sqlite
        .prepare('SELECT day FROM habitCheck')
        .all()
        .map((row) => row.day),
  };
}

test('reading all of Jonah fills its tile and adds four to the total', async () => {
  const { call, mark } = await start();
  for (const chapter of [1, 2, 2, 3, 4]) await mark(chapter);
  const counts = await call(endpoints.atlas);
  expect(tally([JONAH], counts).fraction).toBe(1);
  expect(tally(BOOKS, counts)).toMatchObject({ inWords: '4 of 1,334 chapters', booksComplete: 1 });
});

test('rereading keeps both days, and today can be unmarked alone', async () => {
  const { call, clock, user, mark, unmark } = await start();
  await mark(1);
  clock.moveTo('2027-01-16T09:00-05:00');
  await mark(1);
  expect(await countCreditedDays(user)).toBe(2);
  expect(await call(endpoints.atlas)).toEqual({ [JONAH.id]: 1 });

  await unmark(1, true);
  const readings = await call(endpoints.chapterReadings, jonah(1));
  expect(readings).toEqual([{ day: '2027-01-14', alone: true }]);
  expect(describeUnmarking(readings, '2027-01-16')).toMatch(
    /January 14\. That day would then be empty/,
  );
  await unmark(1);
  expect(await countCreditedDays(user)).toBe(0);
});

test('the tick of a linked habit goes with the day’s last chapter', async () => {
  const { addHabit, clock, mark, unmark, ticks } = await start();
  await addHabit('Scripture', { link: 'scripture' });
  await mark(1);
  clock.moveTo('2027-01-14T09:10-05:00');
  await mark(2);
  await unmark(1);
  expect(ticks()).toEqual(['2027-01-14']);
  await unmark(2);
  expect(ticks()).toEqual([]);
});

test('unmarking leaves a tick that the daily readings made, and those of earlier days', async () => {
  const { addHabit, call, clock, mark, unmark, ticks } = await start();
  await addHabit('Scripture', { link: 'scripture' });
  await mark(1);
  clock.moveTo('2027-01-15T08:00-05:00');
  await call(habitsApi.endpoints.confirmPractice, 'scripture');
  clock.moveTo('2027-01-15T09:00-05:00');
  await mark(1);
  await unmark(1);
  expect(ticks()).toEqual(['2027-01-14', '2027-01-15']);
});

test('reopening a chapter keeps the place in it, and another chapter moves it', async () => {
  const { call } = await start();
  await call(endpoints.keepReadingPlace, verseKey(JONAH.id, 2, 7));
  await call(endpoints.turnToChapter, jonah(2));
  expect(await call(endpoints.readingPlace)).toBe(verseKey(JONAH.id, 2, 7));
  await call(endpoints.turnToChapter, jonah(3));
  expect(await call(endpoints.readingPlace)).toBe(verseKey(JONAH.id, 3, 1));
});

test('a place or mark on a verse that does not exist is refused', async () => {
  const { call } = await start();
  const mark = { verseKey: 1_001_999, kind: 'bookmark', marked: true };
  const refusal = { message: 'The Bible has no such verse.' };
  await expect(call(endpoints.keepReadingPlace, 99_001_001)).rejects.toMatchObject(refusal);
  await expect(call(endpoints.setVerseMark, mark)).rejects.toMatchObject(refusal);
  expect(await call(endpoints.readingPlace)).toBeNull();
  expect(await call(endpoints.marksOfKind, 'bookmark')).toEqual([]);
});
