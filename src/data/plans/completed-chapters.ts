import type { Day } from '../../domain/day';
import type { Instant } from '../../domain/moment';
import {
  chaptersCompleted,
  citesAnyChapter,
  getCitationsOfDays,
} from '../../domain/plans/coverage';
import type { ChapterAddress } from '../../domain/scripture/chapters';
import type { ContentDb } from '../content-db';
import type { UserDb } from '../user-db';
import { listPlanDays } from './plans';
import { listRuns } from './runs';

export interface CompletedChapter extends ChapterAddress {
  /** The `doneAt` of the plan day that completes the chapter. */
  doneAt: Instant;
}

/**
 * Lists the chapters completed by the plan days that current runs finished on `day`. Plan days that
 * cite none of `chapters` are skipped, because `chaptersCompleted` parses the whole run for each.
 */
export async function listChaptersCompletedOn(
  content: ContentDb,
  user: UserDb,
  day: Day,
  chapters: readonly ChapterAddress[],
) {
  const completedChapters: CompletedChapter[] = [];
  for (const run of await listRuns(user)) {
    const finishedDays = await user
      .selectFrom('planDayDone')
      .select(['dayNumber', 'doneAt'])
      .where((row) => row.and({ runId: run.id, day }))
      .execute();
    if (finishedDays.length === 0) continue;

    const planDays = await listPlanDays(content, run.planId);
    const runCitations = getCitationsOfDays(planDays, run.doneDays);
    for (const { dayNumber, doneAt } of finishedDays) {
      const dayCitations = getCitationsOfDays(planDays, [dayNumber]);
      if (!citesAnyChapter(dayCitations, chapters)) continue;
      const dayChapters = chaptersCompleted(dayCitations, runCitations);
      completedChapters.push(...dayChapters.map((chapter) => ({ ...chapter, doneAt })));
    }
  }
  return completedChapters;
}
