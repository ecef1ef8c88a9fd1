import type { Plan, PlanDay } from '../../domain/plans/plan';
import { nextDayNumber, type PlanRun } from '../../domain/plans/schedule';
import type { ContentDb } from '../content-db';
import { listPlans, readPlanDay } from './plans';

export interface Assignment {
  plan: Plan;
  run: PlanRun;
  day: PlanDay;
}

/** The next day of each unfinished run, in the order of the list of plans. */
export async function listAssignments(content: ContentDb, runs: PlanRun[]): Promise<Assignment[]> {
  const assignments: Assignment[] = [];
  for (const plan of await listPlans(content)) {
    const run = runs.find(({ planId }) => planId === plan.id);
    const dayNumber = run && nextDayNumber(run.doneDays, plan.dayCount);
    if (!dayNumber) continue;
    const day = await readPlanDay(content, { planId: plan.id, dayNumber });
    assignments.push({ plan, run, day });
  }
  return assignments;
}
