import { eachDay, type Day, type DaySpan } from '../day';
import { isTargeted, periodOn, type SchedulePeriod } from '../habits/schedule';
import { earlier, holds, spansTouching } from './periods';

export interface Faithfulness {
  kept: number;
  due: number;
  /** Ticks that the schedule did not ask for. */
  extra: number;
}

const QUOTAS = [
  { kind: 'weekly', step: 'week' },
  { kind: 'monthly', step: 'month' },
] as const;

/**
 * What "n times" asked of one week or month, as a day for each time: its first n ticks, and its
 * last day for each that was lacking. Nothing is lacking until it is over, and then only in
 * proportion to the days on which the quota held, rounded down.
 */
function judgeQuota(days: Day[], timesOn: (day: Day) => number, ticked: Set<Day>, today: Day) {
  const times = days.map(timesOn);
  const owed = Math.floor(times.reduce((sum, each) => sum + each, 0) / days.length);
  const ticks = days.filter((day) => ticked.has(day));
  const last = days.at(-1) ?? today;
  const lacking = last < today ? Math.max(0, owed - ticks.length) : 0;
  return {
    kept: ticks.filter((day) => timesOn(day) > 0).slice(0, Math.max(...times)),
    missed: Array<Day>(lacking).fill(last),
  };
}

/**
 * Gives a judge of habits over a span, by the schedule that each day had. Today is due only once
 * it is kept. A habit's ticks must cover every week and month that the span touches.
 */
export function faithfulnessOver(span: DaySpan, today: Day) {
  const elapsed = { first: span.first, last: earlier(span.last, today) };
  const days = eachDay(elapsed);
  const quotas = QUOTAS.map(({ kind, step }) => ({
    kind,
    windows: spansTouching(elapsed, step).map(eachDay),
  }));
  const countElapsed = (some: readonly Day[]) => some.filter((day) => holds(elapsed, day)).length;

  return (periods: readonly SchedulePeriod[], ticks: readonly Day[]): Faithfulness => {
    const ticked = new Set(ticks);
    const targeted = days.filter((day) => isTargeted(periods, day));
    let kept = targeted.filter((day) => ticked.has(day)).length;
    let missed = targeted.filter((day) => day < today && !ticked.has(day)).length;

    for (const { kind, windows } of quotas) {
      if (!periods.some(({ schedule }) => schedule.kind === kind)) continue;
      const timesOn = (day: Day) => {
        const period = periodOn(periods, day);
        return period?.schedule.kind === kind && !period.paused ? period.schedule.times : 0;
      };
      for (const window of windows) {
        const verdict = judgeQuota(window, timesOn, ticked, today);
        kept += countElapsed(verdict.kept);
        missed += countElapsed(verdict.missed);
      }
    }
    return { kept, due: kept + missed, extra: countElapsed(ticks) - kept };
  };
}
