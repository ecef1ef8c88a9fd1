import type { Day } from '../../domain/day';
import type { Stamp } from '../../domain/moment';
import { chaptersCompleted } from '../../domain/plans/coverage';
import type { PlanWithDays } from '../../domain/plans/plan';
import { nextDayNumber, type PlanRun } from '../../domain/plans/schedule';
import { markChapterRead } from '../bible/chapters-read';
import { finishPractice } from '../habits/practices';
import { withdrawTick } from '../habits/reading-tick';
import type { UserDb } from '../user-db';
import { readRun, startPlan } from './runs';

interface DayOfPlan {
  plan: PlanWithDays;
  dayNumber: number;
}

const setCompleted = (user: UserDb, run: PlanRun, completedDay: Day | null) =>
  user.updateTable('planRun').set({ completedDay }).where('id', '=', run.id).execute();

const citationsOf = (plan: PlanWithDays, dayNumbers: number[]) =>
  dayNumbers.flatMap((number) => plan.days[number - 1]?.citations ?? []);

/** Starts the plan if need be. A chapter is marked read once the run has covered all of it. */
export async function finishPlanDay(user: UserDb, { plan, dayNumber }: DayOfPlan, now: Stamp) {
  const run = await startPlan(user, plan.id, now);
  if (run.doneDays.includes(dayNumber)) return { completesPlan: false };
  await user
    .insertInto('planDayDone')
    .values({ runId: run.id, dayNumber, day: now.day, doneAt: now.at })
    .execute();
  await finishPractice(user, 'scripture', now);

  const earlier = citationsOf(plan, run.doneDays);
  for (const chapter of chaptersCompleted(citationsOf(plan, [dayNumber]), earlier)) {
    await markChapterRead(user, chapter, now);
  }
  const completesPlan = nextDayNumber([...run.doneDays, dayNumber], plan.dayCount) === null;
  if (completesPlan) await setCompleted(user, run, now.day);
  return { completesPlan };
}

/**
 * On the same day this also takes back the chapters and the tick that finishing made. Those of an
 * earlier day stay, so that going back over a reading can never break a streak.
 */
export async function unmarkPlanDay(user: UserDb, { plan, dayNumber }: DayOfPlan, now: Stamp) {
  const run = await readRun(user, plan.id);
  if (!run) return;
  const done = await user
    .deleteFrom('planDayDone')
    .where((row) => row.and({ runId: run.id, dayNumber }))
    .returning(['day', 'doneAt as readAt'])
    .executeTakeFirst();
  if (!done) return;
  await setCompleted(user, run, null);
  if (done.day !== now.day) return;

  const wholePlan = plan.days.flatMap(({ citations }) => citations);
  for (const chapter of chaptersCompleted(citationsOf(plan, [dayNumber]), wholePlan)) {
    await user
      .deleteFrom('chapterRead')
      .where((row) => row.and({ ...chapter, ...done }))
      .execute();
  }
  await withdrawTick(user, done);
}
