import { listAssignments } from '../data/plans/assignments';
import { finishPlanDay, unmarkPlanDay } from '../data/plans/days-done';
import { listPlans, readPlan } from '../data/plans/plans';
import { listRuns, readRun, resetPlan, shiftPlan, startPlan } from '../data/plans/runs';
import type { PlanDayAddress } from '../domain/plans/plan';
import { Refusal } from '../domain/refusal';
import { api, inTransaction, withContext } from './api';

const createPlanDayMutation = <Result>(
  write: (...args: Parameters<typeof unmarkPlanDay>) => Promise<Result>,
) =>
  withContext(async (context, { planId, dayNumber }: PlanDayAddress, now) => {
    const content = await context.content();
    const plan = await readPlan(content, planId);
    if (!plan?.days[dayNumber - 1]) throw new Refusal('This plan has no such day.');
    const user = await context.user();
    return user
      .transaction()
      .execute((transaction) => write(transaction, { plan, dayNumber }, now, content));
  });

export const plansApi = api.injectEndpoints({
  endpoints: (build) => ({
    plans: build.query({
      queryFn: withContext(async ({ content, user }) => ({
        plans: await listPlans(await content()),
        runs: await listRuns(await user()),
      })),
      providesTags: ['Plans'],
    }),
    plan: build.query({
      queryFn: withContext(async ({ content, user }, planId: string) => {
        const plan = await readPlan(await content(), planId);
        return plan && { plan, run: await readRun(await user(), planId) };
      }),
      providesTags: ['Plans'],
    }),
    planAssignments: build.query({
      queryFn: withContext(async ({ content, user }) => {
        const runs = await listRuns(await user());
        return runs.length > 0 ? listAssignments(await content(), runs) : [];
      }),
      providesTags: ['Plans'],
    }),

    startPlan: build.mutation({ queryFn: inTransaction(startPlan), invalidatesTags: ['Plans'] }),
    shiftPlan: build.mutation({ queryFn: inTransaction(shiftPlan), invalidatesTags: ['Plans'] }),
    resetPlan: build.mutation({
      queryFn: inTransaction(resetPlan),
      invalidatesTags: ['Plans', 'Reminders'],
    }),
    finishPlanDay: build.mutation({
      queryFn: createPlanDayMutation(finishPlanDay),
      invalidatesTags: ['Plans', 'Bible', 'Activity'],
    }),
    unmarkPlanDay: build.mutation({
      queryFn: createPlanDayMutation(unmarkPlanDay),
      invalidatesTags: ['Plans', 'Bible', 'Activity'],
    }),
  }),
});

export const {
  usePlansQuery,
  usePlanQuery,
  usePlanAssignmentsQuery,
  useStartPlanMutation,
  useShiftPlanMutation,
  useResetPlanMutation,
  useFinishPlanDayMutation,
  useUnmarkPlanDayMutation,
} = plansApi;
