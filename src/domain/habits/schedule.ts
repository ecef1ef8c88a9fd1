import { weekdayOf, type Day, type Weekday } from '../day';
import { weekdayName } from '../day-format';

export type Schedule =
  | { kind: 'weekdays'; targetWeekdays: Weekday[] }
  | { kind: 'weekly'; times: number }
  | { kind: 'monthly'; times: number };

/** A schedule holds from its day until the next period's. A habit is paused while archived. */
export interface SchedulePeriod {
  fromDay: Day;
  schedule: Schedule;
  paused: boolean;
}

export const EVERY_DAY: Schedule = { kind: 'weekdays', targetWeekdays: [0, 1, 2, 3, 4, 5, 6] };

/** A habit is ticked at most once a day, and the shortest month has 28 days. */
export const MOST_TIMES = { weekly: 7, monthly: 28 };

/** `periods` are oldest first. There is none before the habit began. */
export function periodOn(periods: readonly SchedulePeriod[], day: Day) {
  return periods.findLast((period) => period.fromDay <= day);
}

/** "n times a week" and "n times a month" are targeted on no particular day. */
export function isTargeted(periods: readonly SchedulePeriod[], day: Day): boolean {
  const period = periodOn(periods, day);
  if (!period || period.paused || period.schedule.kind !== 'weekdays') return false;
  return period.schedule.targetWeekdays.includes(weekdayOf(day));
}

export function describeSchedule(schedule: Schedule): string {
  if (schedule.kind !== 'weekdays') {
    const times = ['Once', 'Twice'][schedule.times - 1] ?? `${schedule.times} times`;
    return `${times} a ${schedule.kind === 'weekly' ? 'week' : 'month'}`;
  }
  const names = schedule.targetWeekdays.map(weekdayName);
  if (names.length === 7) return 'Every day';
  return names.length === 1 ? `${names[0]}s` : names.map((name) => name.slice(0, 3)).join(', ');
}
