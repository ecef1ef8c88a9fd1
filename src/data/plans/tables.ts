export interface PlanTables {
  readingPlan: { id: string; title: string };
  episode: { id: string; position: number; title: string };
}
