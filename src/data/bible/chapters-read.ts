import { sql } from 'kysely';

import type { ChaptersByBook } from '../../domain/bible/atlas';
import type { Stamp } from '../../domain/moment';
import type { ChapterAddress } from '../../domain/scripture/chapters';
import { finishPractice } from '../habits/practices';
import { withdrawTick } from '../habits/reading-tick';
import type { UserDb } from '../user-db';

/**
 * Inserts a row for `now.day` and keeps the rows of earlier days. If a plan day inserted today's
 * row, its `readAt` is updated, so that unmarking that plan day does not remove this reading.
 */
export async function markChapterRead(
  user: UserDb,
  { bookId, chapter }: ChapterAddress,
  now: Stamp,
) {
  const planDayInstants = user
    .selectFrom('planDayDone')
    .select('doneAt')
    .where('day', '=', now.day);
  await user
    .insertInto('chapterRead')
    .values({ bookId, chapter, day: now.day, readAt: now.at })
    .onConflict((conflict) =>
      conflict
        .columns(['bookId', 'chapter', 'day'])
        .doUpdateSet({ readAt: now.at })
        .where('readAt', 'in', planDayInstants),
    )
    .execute();
  await finishPractice(user, 'scripture', now);
}

/** The ticks of earlier days stay as they are. */
export async function unmarkChapter(
  user: UserDb,
  { bookId, chapter, todayOnly }: ChapterAddress & { todayOnly: boolean },
  now: Stamp,
) {
  const removed = await user
    .deleteFrom('chapterRead')
    .where((row) => row.and({ bookId, chapter, ...(todayOnly && { day: now.day }) }))
    .returning(['day', 'readAt'])
    .execute();
  const today = removed.find(({ day }) => day === now.day);
  if (today) await withdrawTick(user, today);
}

/** The days on which a chapter was read, latest first. `alone`: nothing else was recorded then. */
export async function listChapterReadings(user: UserDb, { bookId, chapter }: ChapterAddress) {
  const rows = await user
    .selectFrom('chapterRead')
    .innerJoin('activeDay', 'activeDay.day', 'chapterRead.day')
    .select(['chapterRead.day', 'records'])
    .where((row) => row.and({ bookId, chapter }))
    .orderBy('chapterRead.day', 'desc')
    .execute();
  return rows.map(({ day, records }) => ({ day, alone: records === 1 }));
}

export async function listChaptersRead(user: UserDb, bookId: number): Promise<number[]> {
  const rows = await user
    .selectFrom('chapterRead')
    .select('chapter')
    .distinct()
    .where('bookId', '=', bookId)
    .execute();
  return rows.map((row) => row.chapter);
}

export async function countChaptersByBook(user: UserDb): Promise<ChaptersByBook> {
  const rows = await user
    .selectFrom('chapterRead')
    .select(['bookId', sql<number>`count(DISTINCT chapter)`.as('chapters')])
    .groupBy('bookId')
    .execute();
  return Object.fromEntries(rows.map(({ bookId, chapters }) => [bookId, chapters]));
}
