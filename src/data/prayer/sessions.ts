import type { Practice } from '../../domain/habits/practice';
import type { Stamp } from '../../domain/moment';
import { finishPractice } from '../habits/practices';
import type { UserDb, UserTables } from '../user-db';

/** `id` is taken when the prayer begins, so that finishing it twice logs it once. */
export interface FinishedPrayer extends Omit<UserTables['prayerSession'], 'minutes' | 'day'> {
  seconds: number;
}

function practiceOf({ kind, refId }: FinishedPrayer): Practice {
  if (kind === 'rosary') return kind;
  const practice = kind === 'chaplet' ? kind : 'prayer';
  return refId && kind !== 'novena' ? `${practice}:${refId}` : practice;
}

/** Logs a prayer on the day on which it ended, and ticks the habits linked to it. */
export async function logPrayer(user: UserDb, prayer: FinishedPrayer, now: Stamp) {
  const { id, kind, refId, startedAt, seconds } = prayer;
  const logged = await user
    .insertInto('prayerSession')
    .values({ id, kind, refId, startedAt, minutes: Math.round(seconds / 60), day: now.day })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!logged) return;
  await finishPractice(user, practiceOf(prayer), now);
  // It stands for the Angelus, whichever page it was opened from.
  if (refId === 'regina-caeli') await finishPractice(user, 'prayer:angelus', now);
}
