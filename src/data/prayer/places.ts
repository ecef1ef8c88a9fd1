import { devotionKey, type DevotionRef } from '../../domain/prayer/devotion';
import type { Stamp } from '../../domain/moment';
import type { PrayerTime } from '../../domain/prayer/stopwatch';
import type { UserDb } from '../user-db';
import { logPrayer } from './sessions';

export interface Place {
  step: number;
  time: PrayerTime;
}

export async function readPlace(user: UserDb, devotion: DevotionRef): Promise<Place | null> {
  const row = await user
    .selectFrom('prayerPlace')
    .select(['step', 'sessionId as id', 'startedAt', 'seconds'])
    .where('devotionId', '=', devotionKey(devotion))
    .executeTakeFirst();
  if (!row) return null;
  const { step, ...time } = row;
  return { step, time };
}

export async function forgetPlace(user: UserDb, devotion: DevotionRef) {
  await user.deleteFrom('prayerPlace').where('devotionId', '=', devotionKey(devotion)).execute();
}

/** A save that arrives after its prayer was finished is dropped. The first step is no place. */
export async function savePlace(
  user: UserDb,
  { devotion, step, time }: Place & { devotion: DevotionRef },
  { day }: Stamp,
) {
  const { id: sessionId, startedAt, seconds } = time;
  const finished = await user
    .selectFrom('prayerSession')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (finished) return;
  if (step === 0) return forgetPlace(user, devotion);
  await user
    .replaceInto('prayerPlace')
    .values({ devotionId: devotionKey(devotion), sessionId, step, startedAt, seconds, day })
    .execute();
}

export async function finishDevotion(
  user: UserDb,
  { devotion, time }: { devotion: DevotionRef; time: PrayerTime },
  now: Stamp,
) {
  await logPrayer(user, { ...time, kind: devotion.kind, refId: devotion.id }, now);
  await user.deleteFrom('prayerPlace').where('sessionId', '=', time.id).execute();
}
