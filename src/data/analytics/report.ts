import { faithfulnessOver } from '../../domain/analytics/faithfulness';
import { bucketsOf, earlier, holds, stepOf, yearLeadingTo } from '../../domain/analytics/periods';
import {
  highestStreak,
  PRAYER_KINDS,
  sumOver,
  sumsOver,
  type Measure,
} from '../../domain/analytics/series';
import { addDays, type Day, type DaySpan } from '../../domain/day';
import { streakOf } from '../../domain/progress/rules';
import { longestOf } from '../../domain/progress/runs';
import { listRuns } from '../activity';
import { listHabits } from '../habits/habits';
import type { UserDb } from '../user-db';
import { countRecordsByDay, listDailyAmounts, listSacraments, listTicksByHabit } from './records';

const LONGEST_MONTH = 31;

async function judgeHabits(user: UserDb, span: DaySpan, today: Day) {
  const [habits, ticks] = await Promise.all([
    listHabits(user),
    listTicksByHabit(user, {
      first: addDays(span.first, -LONGEST_MONTH),
      last: addDays(span.last, LONGEST_MONTH),
    }),
  ]);
  const judge = faithfulnessOver(span, today);
  return habits.flatMap(({ id, name, archived, createdAt, periods }) => {
    const verdict = judge(periods, ticks.get(id) ?? []);
    const shown = verdict.due + verdict.extra > 0 || (!archived && createdAt <= span.last);
    return shown ? [{ id, name, archived, ...verdict }] : [];
  });
}

/** All that Analytics shows of a period. Days after today, left by flying west, wait their turn. */
export async function readReport(user: UserDb, { today, ...span }: DaySpan & { today: Day }) {
  const soFar = ({ first, last }: DaySpan) => ({ first, last: earlier(last, today) });
  const year = yearLeadingTo(span, today);
  const [daily, sacraments, runs, recordsByDay, habits] = await Promise.all([
    listDailyAmounts(user, soFar(span)),
    listSacraments(user, soFar(year)),
    listRuns(user, today),
    countRecordsByDay(user, soFar(year)),
    judgeHabits(user, span, today),
  ]);

  const [buckets, months] = [bucketsOf(span), bucketsOf(year)];
  const amounts = [...daily, ...sacraments];
  const only = (...measures: Measure[]) =>
    amounts.filter(({ measure }) => measures.includes(measure));
  function series(over: DaySpan[], ...measures: Measure[]) {
    const chosen = only(...measures);
    return { total: sumOver(span, chosen), values: sumsOver(over, chosen, today) };
  }

  return {
    step: stepOf(span),
    buckets,
    year,
    months,
    recordsByDay,
    habits,
    activeDays: Object.keys(recordsByDay).filter((day) => holds(span, day)).length,
    streak: {
      now: streakOf(runs.at(-1) ?? null, today),
      longest: longestOf(runs),
      values: buckets
        .filter(({ first }) => first <= today)
        .map((bucket) => highestStreak(bucket, runs, today)),
    },
    minutes: series(buckets, ...PRAYER_KINDS),
    minutesByKind: PRAYER_KINDS.map((kind) => ({ kind, total: sumOver(span, only(kind)) })),
    chapters: series(buckets, 'chapters'),
    service: series(buckets, 'service'),
    masses: series(months, 'mass'),
    confessions: series(months, 'confession'),
    communions: sumOver(span, only('communion')),
  };
}

export type Report = Awaited<ReturnType<typeof readReport>>;
