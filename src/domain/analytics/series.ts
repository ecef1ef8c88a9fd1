import type { Day, DaySpan } from '../day';
import { roundHours } from '../log/hours';
import { streakOf } from '../progress/rules';
import { longestOf } from '../progress/runs';
import { earlier, holds } from './periods';

export const PRAYER_KINDS = ['rosary', 'chaplet', 'novena', 'other'] as const;

/** Prayer is in minutes and service in hours. The rest are counted. */
export type Measure =
  (typeof PRAYER_KINDS)[number] | 'chapters' | 'mass' | 'communion' | 'confession' | 'service';

export interface Amount {
  measure: Measure;
  day: Day;
  amount: number;
}

/** A value for each span that has begun. */
export function sumsOver(spans: readonly DaySpan[], amounts: readonly Amount[], today: Day) {
  return spans.filter(({ first }) => first <= today).map((span) => sumOver(span, amounts));
}

export const sumOver = (span: DaySpan, amounts: readonly Amount[]) =>
  roundHours(amounts.reduce((sum, { day, amount }) => sum + (holds(span, day) ? amount : 0), 0));

/** The highest that the streak stood within a span. A today not yet active keeps yesterday's. */
export function highestStreak(span: DaySpan, runs: readonly DaySpan[], today: Day) {
  const reached = runs
    .filter(({ first, last }) => first <= span.last && last >= span.first)
    .map(({ first, last }) => ({ first, last: earlier(last, span.last) }));
  return Math.max(
    longestOf(reached),
    holds(span, today) ? streakOf(runs.at(-1) ?? null, today) : 0,
  );
}

/** The top of an axis: a round number whose half is whole. */
export function axisTop(highest: number) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, highest)));
  const tops = [10, 12, 16, 20, 30, 40, 60, 80].map((tenths) => (tenths * magnitude) / 10);
  return tops.find((top) => top >= highest && top % 2 === 0) ?? 10 * magnitude;
}
