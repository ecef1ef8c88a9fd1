import { addDays, daysBetween, type Day } from '../day';
import { formatNearDate } from '../day-format';

export interface PlanRun {
  id: string;
  planId: string;
  /** The date of day 1 in the schedule, which shifting moves. */
  startDay: Day;
  completedDay: Day | null;
  doneDays: number[];
}

/** The first day not yet read, however late or early it is. Null once all are read. */
export function nextDayNumber(doneDays: readonly number[], dayCount: number): number | null {
  const done = new Set(doneDays);
  let number = 1;
  while (done.has(number)) number++;
  return number <= dayCount ? number : null;
}

export const dueDay = ({ startDay }: Pick<PlanRun, 'startDay'>, dayNumber: number): Day =>
  addDays(startDay, dayNumber - 1);

/** The start of the schedule in which `dayNumber` falls on `day`. */
export const startDayFor = (dayNumber: number, day: Day): Day => addDays(day, 1 - dayNumber);

/** "today", "tomorrow", "March 3", "January 27, 2028" */
export function describeDue(due: Day, today: Day): string {
  const near = ['yesterday', 'today', 'tomorrow'][daysBetween(today, due) + 1];
  return near ?? formatNearDate(due, today);
}
