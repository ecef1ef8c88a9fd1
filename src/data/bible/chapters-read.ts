import type { Stamp } from '../../domain/moment';
import { finishPractice } from '../habits/practices';
import type { UserDb } from '../user-db';

/** Rereading adds today's row and leaves the earlier day's. */
export async function markChapterRead(
  user: UserDb,
  { bookId, chapter }: { bookId: number; chapter: number },
  now: Stamp,
) {
  await user
    .insertInto('chapterRead')
    .values({ bookId, chapter, day: now.day, readAt: now.at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await finishPractice(user, 'scripture', now);
}
