import type { Day } from '../../domain/day';
import { newId } from '../../domain/id';
import type { Stamp } from '../../domain/moment';
import { abandon, canStartOn, parseIntention } from '../../domain/novenas/rules';
import type { NovenaRun } from '../../domain/novenas/run';
import { Refusal } from '../../domain/refusal';
import type { UserDb } from '../user-db';
import { listRunsOf } from './runs';

interface NewRun {
  devotionId: string;
  intention?: string;
  /** Today, unless the run is to wait for its feast. */
  startDay?: Day;
}

/** A day's PrayerSession is named after it, so that there is one and unmarking can find it. */
export const sessionIdOf = (runId: string, dayNumber: number) => `novena:${runId}:${dayNumber}`;

/** With every run of the same novena. */
export async function findRun(user: UserDb, runId: string) {
  const row = await user
    .selectFrom('novenaRun')
    .select('devotionId')
    .where('id', '=', runId)
    .executeTakeFirst();
  const runs = row ? await listRunsOf(user, row.devotionId) : [];
  const run = runs.find(({ id }) => id === runId);
  if (!run) throw new Refusal('This novena has been deleted.');
  return { run, runs };
}

export async function saveStatus(user: UserDb, { id, status, endedDay }: NovenaRun) {
  await user.updateTable('novenaRun').set({ status, endedDay }).where('id', '=', id).execute();
}

/** Gives the id of the novena's active run, beginning one unless it is under way. */
export async function startRun(user: UserDb, asked: NewRun, now: Stamp) {
  const { devotionId, startDay = now.day } = asked;
  const intention = parseIntention(asked.intention ?? '');
  const active = (await listRunsOf(user, devotionId)).find(({ status }) => status === 'active');
  if (active) return active.id;
  if (!canStartOn(startDay, now.day)) throw new Refusal('A novena cannot begin on that day.');
  const id = newId();
  await user
    .insertInto('novenaRun')
    .values({ id, devotionId, startDay, intention, status: 'active', endedDay: null })
    .execute();
  return id;
}

export async function setIntention(user: UserDb, asked: { runId: string; intention: string }) {
  const intention = parseIntention(asked.intention);
  await user.updateTable('novenaRun').set({ intention }).where('id', '=', asked.runId).execute();
}

export async function abandonRun(user: UserDb, runId: string, now: Stamp) {
  await saveStatus(user, abandon((await findRun(user, runId)).run, now.day));
}

/** The time prayed keeps its credit, but no longer tells which novena it was. */
export async function deleteRun(user: UserDb, runId: string) {
  const { run } = await findRun(user, runId);
  const sessions = run.prayed.map(({ dayNumber }) => sessionIdOf(runId, dayNumber));
  await user.updateTable('prayerSession').set('refId', null).where('id', 'in', sessions).execute();
  await user.deleteFrom('novenaRun').where('id', '=', runId).execute();
}
