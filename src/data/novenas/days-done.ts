import type { Stamp } from '../../domain/moment';
import { markDay, unmarkDay } from '../../domain/novenas/rules';
import type { PrayerTime } from '../../domain/prayer/stopwatch';
import { withdrawPractice } from '../habits/practices';
import { logPrayer } from '../prayer/sessions';
import type { UserDb } from '../user-db';
import { findRun, saveStatus, sessionIdOf } from './write-run';

interface DayOfRun {
  runId: string;
  dayNumber: number;
}

export async function markNovenaDay(
  user: UserDb,
  { runId, dayNumber, startedAt, seconds }: DayOfRun & Omit<PrayerTime, 'id'>,
  now: Stamp,
) {
  const { run } = await findRun(user, runId);
  const marked = markDay(run, dayNumber, now.day);
  if (marked === run) return;
  await user
    .insertInto('novenaDayDone')
    .values({ runId, dayNumber, day: now.day, doneAt: now.at })
    .execute();
  await saveStatus(user, marked);
  const id = sessionIdOf(runId, dayNumber);
  await logPrayer(user, { id, kind: 'novena', refId: run.devotionId, startedAt, seconds }, now);
}

/** The tick of an "any prayer" habit goes too, unless another prayer of that day earns it. */
async function withdrawSession(user: UserDb, id: string) {
  const session = await user
    .deleteFrom('prayerSession')
    .where('id', '=', id)
    .returning('day')
    .executeTakeFirst();
  if (!session) return;
  const another = await user
    .selectFrom('prayerSession')
    .select('id')
    .where('day', '=', session.day)
    .where('kind', 'in', ['novena', 'other'])
    .executeTakeFirst();
  if (!another) await withdrawPractice(user, 'prayer', session.day);
}

export async function unmarkNovenaDay(user: UserDb, { runId, dayNumber }: DayOfRun) {
  const { run, runs } = await findRun(user, runId);
  await saveStatus(user, unmarkDay(run, dayNumber, runs));
  await user
    .deleteFrom('novenaDayDone')
    .where((row) => row.and({ runId, dayNumber }))
    .execute();
  await withdrawSession(user, sessionIdOf(runId, dayNumber));
}
