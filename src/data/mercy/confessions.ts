import type { Day } from '../../domain/day';
import type { Confession } from '../../domain/mercy/confession';
import type { Stamp } from '../../domain/moment';
import { pastDaySchema } from '../../domain/record-day';
import { parseOrRefuse, Refusal } from '../../domain/refusal';
import { finishPractice, withdrawPractice } from '../habits/practices';
import type { UserDb } from '../user-db';
import { eraseExamination } from './saved-examination';

const confessions = (user: UserDb) =>
  user
    .selectFrom('sacramentEvent')
    .select(['id', 'day'])
    .where('type', '=', 'confession')
    .orderBy('day', 'desc');

const confessionWith = (user: UserDb, column: keyof Confession, value: string) =>
  confessions(user).where(column, '=', value).executeTakeFirst();

export const listConfessions = (user: UserDb): Promise<Confession[]> => confessions(user).execute();

export async function readLastConfession(user: UserDb): Promise<Confession | null> {
  return (await confessions(user).limit(1).executeTakeFirst()) ?? null;
}

async function withdrawIfLast(user: UserDb, day: Day) {
  if (!(await confessionWith(user, 'day', day))) await withdrawPractice(user, 'confession', day);
}

/** Adds a confession, or moves it to another day. A day holds one, however often it is recorded. */
export async function saveConfession(user: UserDb, { id, day }: Confession, now: Stamp) {
  const before = await confessionWith(user, 'id', id);
  if (before?.day === day) return;
  parseOrRefuse(pastDaySchema(now.day), day);

  if (!(await confessionWith(user, 'day', day))) {
    await user
      .insertInto('sacramentEvent')
      .values({ id, type: 'confession', day, logEntryId: null })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ day }))
      .execute();
  } else if (before) {
    throw new Refusal('A confession is already recorded on that day.');
  }
  await finishPractice(user, 'confession', { day, at: now.at });
  if (before) await withdrawIfLast(user, before.day);
}

/** Only the date is kept. */
export async function finishConfession(user: UserDb, confession: Confession, now: Stamp) {
  await saveConfession(user, confession, now);
  await eraseExamination(user);
}

export async function removeConfession(user: UserDb, id: string) {
  const confession = await confessionWith(user, 'id', id);
  if (!confession) return;
  await user.deleteFrom('sacramentEvent').where('id', '=', id).execute();
  await withdrawIfLast(user, confession.day);
}
