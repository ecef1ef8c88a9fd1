import type { Day } from '../../domain/day';
import type { Stamp } from '../../domain/moment';
import { chaptersCompleted, getCitationsOfDays } from '../../domain/plans/coverage';
import type { PlanWithDays } from '../../domain/plans/plan';
import { nextDayNumber, type PlanRun } from '../../domain/plans/schedule';
import { markChapterRead } from '../bible/chapters-read';
import type { ContentDb } from '../content-db';
import { finishPractice } from '../habits/practices';
import { withdrawTick } from '../habits/reading-tick';
import type { UserDb } from '../user-db';
import { listChaptersCompletedOn } from './completed-chapters';
import { readRun, startPlan } from './runs';

interface DayOfPlan {
  plan: PlanWithDays;
  dayNumber: number;
}

const setCompleted = (user: UserDb, run: PlanRun, completedDay: Day | null) =>
  user.updateTable('planRun').set({ completedDay }).where('id', '=', run.id).execute();

/** Starts the plan if need be. A chapter is marked read once the run has covered all of it. */
export async function finishPlanDay(user: UserDb, { plan, dayNumber }: DayOfPlan, now: Stamp) {
  const run = await startPlan(user, plan.id, now);
  if (run.doneDays.includes(dayNumber)) return { completesPlan: false };
  await user
    .insertInto('planDayDone')
    .values({ runId: run.id, dayNumber, day: now.day, doneAt: now.at })
    .execute();
  await finishPractice(user, 'scripture', now);

  const dayCitations = getCitationsOfDays(plan.days, [dayNumber]);
  const earlierCitations = getCitationsOfDays(plan.days, run.doneDays);
  for (const chapter of chaptersCompleted(dayCitations, earlierCitations)) {
    await markChapterRead(user, chapter, now);
  }
  const completesPlan = nextDayNumber([...run.doneDays, dayNumber], plan.dayCount) === null;
  if (completesPlan) await setCompleted(user, run, now.day);
  return { completesPlan };
}

/**
 * For a plan day finished on `now.day`, also removes the chapters and the habit check that only
 * this plan day accounts for. Rows of earlier days are kept, so that unmarking cannot end a streak.
 */
export async function unmarkPlanDay(
  user: UserDb,
  { plan, dayNumber }: DayOfPlan,
  now: Stamp,
  content: ContentDb,
) {
  const run = await readRun(user, plan.id);
  if (!run) return;
  const removedDay = await user
    .deleteFrom('planDayDone')
    .where((row) => row.and({ runId: run.id, dayNumber }))
    .returning(['day', 'doneAt as readAt'])
    .executeTakeFirst();
  if (!removedDay) return;
  await setCompleted(user, run, null);
  if (removedDay.day !== now.day) return;

  const dayCitations = getCitationsOfDays(plan.days, [dayNumber]);
  const planCitations = plan.days.flatMap(({ citations }) => citations);
  const dayChapters = chaptersCompleted(dayCitations, planCitations);
  const otherCompletions = await listChaptersCompletedOn(content, user, now.day, dayChapters);
  for (const { bookId, chapter } of dayChapters) {
    const chapterRow = { bookId, chapter, ...removedDay };
    const otherCompletion = otherCompletions.find(
      (completion) => completion.bookId === bookId && completion.chapter === chapter,
    );
    if (otherCompletion) {
      // `readAt` identifies the plan day whose unmarking removes the row.
      await user
        .updateTable('chapterRead')
        .set({ readAt: otherCompletion.doneAt })
        .where((row) => row.and(chapterRow))
        .execute();
    } else {
      await user
        .deleteFrom('chapterRead')
        .where((row) => row.and(chapterRow))
        .execute();
    }
  }
  await withdrawTick(user, removedDay);
}
