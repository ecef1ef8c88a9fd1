import type { Day } from '../day';
import type { Instant } from '../moment';
import type { Habit } from './habit';
import { isTargeted, periodOn, type Schedule } from './schedule';

/** One habit's ticks as seen from one day. The two counts leave that day out. */
export interface Tally {
  doneAt: Instant | null;
  othersInWeek: number;
  othersInMonth: number;
}

export const NO_TICKS: Tally = { doneAt: null, othersInWeek: 0, othersInMonth: 0 };

export interface ChecklistItem {
  habit: Habit;
  /** The schedule that the habit had on the day. */
  schedule: Schedule;
  targeted: boolean;
  tally: Tally;
}

/** Every habit that can be ticked on a day: those targeted first, each group in its own order. */
export function checklist(
  habits: readonly Habit[],
  tallies: Readonly<Record<string, Tally>>,
  day: Day,
): ChecklistItem[] {
  const items = habits.flatMap((habit) => {
    const period = periodOn(habit.periods, day);
    const tally = tallies[habit.id] ?? NO_TICKS;
    if ((period?.paused ?? habit.archived) && !tally.doneAt) return [];
    const schedule = period?.schedule ?? habit.schedule;
    return [{ habit, schedule, targeted: isTargeted(habit.periods, day), tally }];
  });
  return [...items.filter((item) => item.targeted), ...items.filter((item) => !item.targeted)];
}

export const countTargeted = (habits: readonly Habit[], day: Day) =>
  habits.filter((habit) => isTargeted(habit.periods, day)).length;

/** "1 of 3 this week", or null for a habit kept on weekdays. */
export function describeQuota(schedule: Schedule, tally: Tally): string | null {
  if (schedule.kind === 'weekdays') return null;
  const weekly = schedule.kind === 'weekly';
  const done = (weekly ? tally.othersInWeek : tally.othersInMonth) + (tally.doneAt ? 1 : 0);
  return `${done} of ${schedule.times} this ${weekly ? 'week' : 'month'}`;
}
