import type { Day } from '../../domain/day';
import { countTargeted } from '../../domain/habits/checklist';
import { streakOf } from '../../domain/progress/rules';
import { longestOf } from '../../domain/progress/runs';
import { countCreditedDays, listRuns } from '../activity';
import { countTicksByDay } from '../habits/checks';
import { listHabits } from '../habits/habits';
import type { UserDb } from '../user-db';

/** The figures behind the Cup, the Cross and the Bonsai. */
export async function readGrowth(user: UserDb, today: Day) {
  const [runs, creditedDays, habits, ticks] = await Promise.all([
    listRuns(user, today),
    countCreditedDays(user),
    listHabits(user),
    countTicksByDay(user, { first: today, last: today }),
  ]);
  return {
    ticks: ticks[today] ?? 0,
    targeted: countTargeted(habits, today),
    creditedDays,
    streak: streakOf(runs.at(-1) ?? null, today),
    longestStreak: longestOf(runs),
  };
}
