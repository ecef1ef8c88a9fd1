import {
  addDays,
  addMonths,
  monthOf,
  monthSpan,
  weekdayOf,
  weekSpan,
  type Day,
  type DaySpan,
} from '../day';
import {
  dayOfMonth,
  formatDate,
  formatMonth,
  formatMonthDay,
  formatWeekdayDate,
  monthName,
  weekdayName,
} from '../day-format';
import { SEASON_NAMES, type LiturgicalDay } from '../liturgy/liturgical-day';
import { lengthOf } from '../progress/runs';

export type PeriodKind = 'week' | 'month' | 'year' | 'season';

export interface Period extends DaySpan {
  title: string;
}

/** One point of a chart. `tick` is its short name on the axis. */
export interface Bucket extends DaySpan {
  name: string;
  tick: string;
}

export const holds = ({ first, last }: DaySpan, day: Day) => first <= day && day <= last;

export const earlier = (one: Day, other: Day) => (one < other ? one : other);

const yearOf = (day: Day) => day.slice(0, 4);

const SPAN_AROUND = {
  day: (day: Day) => ({ first: day, last: day }),
  week: weekSpan,
  month: (day: Day) => monthSpan(monthOf(day)),
  year: (day: Day) => ({ first: `${yearOf(day)}-01-01`, last: `${yearOf(day)}-12-31` }),
};

type Step = 'day' | 'week' | 'month';

/** The whole days, weeks or months that touch a span. */
export function spansTouching(span: DaySpan, step: Step): DaySpan[] {
  const spans = [];
  for (let day = span.first; day <= span.last;) {
    const next = SPAN_AROUND[step](day);
    spans.push(next);
    day = addDays(next.last, 1);
  }
  return spans;
}

/** "February 10 to March 24, 2027" */
export function formatSpan({ first, last }: DaySpan) {
  if (first === last) return formatDate(last);
  return `${yearOf(first) === yearOf(last) ? formatMonthDay(first) : formatDate(first)} to ${formatDate(last)}`;
}

export function civilPeriod(kind: Exclude<PeriodKind, 'season'>, day: Day, today: Day): Period {
  const span = SPAN_AROUND[kind](day);
  const titles = {
    week: `Week of ${formatMonthDay(span.first)}`,
    month: formatMonth(day),
    year: yearOf(day),
  };
  return { ...span, title: holds(span, today) ? `This ${kind}` : titles[kind] };
}

/** `around` is the calendar in order, reaching past both ends of the season. */
export function seasonPeriod(
  around: readonly LiturgicalDay[],
  day: Day,
  today: Day,
): Period | null {
  const season = around.find((entry) => entry.day === day)?.season;
  if (!season) return null;
  const from = around.findLastIndex((entry) => entry.day < day && entry.season !== season) + 1;
  const to = around.findIndex((entry) => entry.day > day && entry.season !== season);
  const days = around.slice(from, to < 0 ? undefined : to);
  const span = { first: days[0]?.day ?? day, last: days.at(-1)?.day ?? day };
  return { ...span, title: `${holds(span, today) ? 'This ' : ''}${SEASON_NAMES[season]}` };
}

/** Lent and Easter Time go day by day, the long Ordinary Time by weeks, and a year by months. */
export function stepOf(span: DaySpan): Step {
  const days = lengthOf(span);
  return days <= 63 ? 'day' : days < 365 ? 'week' : 'month';
}

export function bucketsOf(span: DaySpan): Bucket[] {
  const step = stepOf(span);
  const byWeekday = lengthOf(span) <= 7;
  return spansTouching(span, step).map((whole) => {
    const first = whole.first < span.first ? span.first : whole.first;
    const part = { first, last: earlier(whole.last, span.last) };
    const month = monthName(first).slice(0, 3);
    if (step === 'month') return { ...part, name: formatMonth(first), tick: month };
    return {
      ...part,
      name: step === 'day' ? formatWeekdayDate(first) : formatSpan(part),
      tick: byWeekday ? weekdayName(weekdayOf(first)).slice(0, 3) : `${month} ${dayOfMonth(first)}`,
    };
  });
}

/** The twelve months that lead up to the end of a period, or up to today if that is sooner. */
export function yearLeadingTo(period: DaySpan, today: Day): DaySpan {
  const month = monthOf(earlier(period.last, today));
  return { first: `${addMonths(month, -11)}-01`, last: monthSpan(month).last };
}
