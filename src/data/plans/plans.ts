import type { Plan, PlanDay, PlanDayAddress, PlanWithDays } from '../../domain/plans/plan';
import type { ContentDb } from '../content-db';
import { withCitations } from './tables';

export const listPlans = (content: ContentDb): Promise<Plan[]> =>
  content.selectFrom('readingPlan').selectAll().orderBy('position').execute();

const daysOf = (content: ContentDb, planId: string) =>
  content
    .selectFrom('readingPlanDay')
    .select(['number', 'title', 'citations', 'minutes'])
    .where('planId', '=', planId);

export async function listPlanDays(content: ContentDb, planId: string): Promise<PlanDay[]> {
  return (await daysOf(content, planId).orderBy('number').execute()).map(withCitations);
}

export async function readPlanDay(content: ContentDb, { planId, dayNumber }: PlanDayAddress) {
  return withCitations(
    await daysOf(content, planId).where('number', '=', dayNumber).executeTakeFirstOrThrow(),
  );
}

export async function readPlan(content: ContentDb, id: string): Promise<PlanWithDays | null> {
  const plan = await content
    .selectFrom('readingPlan')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return plan ? { ...plan, days: await listPlanDays(content, id) } : null;
}
