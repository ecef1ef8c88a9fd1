/** A calendar date, `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** Sunday is 0. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are included. */
export interface DaySpan {
  first: Day;
  last: Day;
}

// UTC has no clock changes, so its midnights stand in for bare calendar dates.
const toUtcDate = (day: Day) => new Date(`${day}T00:00:00Z`);
const fromUtcDate = (date: Date): Day => date.toISOString().slice(0, 10);

export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const date = toUtcDate(value);
  return !Number.isNaN(date.getTime()) && fromUtcDate(date) === value;
}

export function addDays(day: Day, count: number): Day {
  const date = toUtcDate(day);
  date.setUTCDate(date.getUTCDate() + count);
  return fromUtcDate(date);
}

/** Negative when `to` comes before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (toUtcDate(to).getTime() - toUtcDate(from).getTime()) / 86_400_000;
}

export function eachDay({ first, last }: DaySpan): Day[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
}

export const weekdayOf = (day: Day) => toUtcDate(day).getUTCDay() as Weekday;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export function addMonths(month: Month, count: number): Month {
  const date = toUtcDate(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return monthOf(fromUtcDate(date));
}

/** The week runs from Sunday, as the Church's does. */
export function weekSpan(day: Day): DaySpan {
  const first = addDays(day, -weekdayOf(day));
  return { first, last: addDays(first, 6) };
}

export function monthSpan(month: Month): DaySpan {
  return { first: `${month}-01`, last: addDays(`${addMonths(month, 1)}-01`, -1) };
}
