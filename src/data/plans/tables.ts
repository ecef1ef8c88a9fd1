import type { Episode } from '../../domain/journey/episode';
import type { Plan, PlanDay } from '../../domain/plans/plan';

/** `citations` is a JSON list. */
type Stored<Item> = Omit<Item, 'citations'> & { citations: string };

export interface PlanTables {
  readingPlan: Plan & { position: number };
  readingPlanDay: Stored<PlanDay> & { planId: string };
  episode: Stored<Episode>;
}

export const withCitations = <Row extends { citations: string }>({ citations, ...row }: Row) => ({
  ...row,
  citations: JSON.parse(citations) as string[],
});
