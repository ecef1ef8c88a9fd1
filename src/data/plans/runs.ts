import { sql } from 'kysely';

import { newId } from '../../domain/id';
import type { Stamp } from '../../domain/moment';
import type { Plan } from '../../domain/plans/plan';
import { nextDayNumber, startDayFor, type PlanRun } from '../../domain/plans/schedule';
import type { UserDb } from '../user-db';

/** The current run of every plan that has one, or of `planId` alone. */
export async function listRuns(user: UserDb, planId?: string): Promise<PlanRun[]> {
  const doneDays = sql<string>`(
    SELECT json_group_array(dayNumber) FROM planDayDone WHERE runId = planRun.id)`;
  const rows = await user
    .selectFrom('planRun')
    .select(['id', 'planId', 'startDay', 'completedDay', doneDays.as('doneDays')])
    // A literal, so that SQLite can use the index of current runs.
    .where('current', '=', sql.lit(1))
    .where((run) => run.and({ planId }))
    .execute();
  return rows.map((row) => ({ ...row, doneDays: JSON.parse(row.doneDays) as number[] }));
}

export const readRun = async (user: UserDb, planId: string): Promise<PlanRun | null> =>
  (await listRuns(user, planId))[0] ?? null;

/** Gives the plan's run, beginning one today unless it is under way. */
export async function startPlan(user: UserDb, planId: string, now: Stamp): Promise<PlanRun> {
  const underWay = await readRun(user, planId);
  if (underWay) return underWay;
  const run = { id: newId(), planId, startDay: now.day, completedDay: null };
  await user
    .insertInto('planRun')
    .values({ ...run, current: 1 })
    .execute();
  return { ...run, doneDays: [] };
}

/** Moves the schedule so that the first unread day falls today. */
export async function shiftPlan(user: UserDb, plan: Pick<Plan, 'id' | 'dayCount'>, now: Stamp) {
  const run = await readRun(user, plan.id);
  const next = run && nextDayNumber(run.doneDays, plan.dayCount);
  if (!next) return;
  await user
    .updateTable('planRun')
    .set({ startDay: startDayFor(next, now.day) })
    .where('id', '=', run.id)
    .execute();
}

/** A finished run is kept, for its plant in the Garden. Chapters read and habits ticked stay. */
export async function resetPlan(user: UserDb, planId: string) {
  const run = await readRun(user, planId);
  if (!run) return;
  if (run.completedDay === null) {
    await user.deleteFrom('planRun').where('id', '=', run.id).execute();
  } else {
    await user.updateTable('planRun').set({ current: 0 }).where('id', '=', run.id).execute();
    await user.deleteFrom('reminder').where('planRunId', '=', run.id).execute();
  }
}
