import * as v from 'valibot';

import { addDays, monthOf, monthSpan, weekSpan, type Day, type Weekday } from '../day';
import { WEEKDAYS } from '../day-format';
import type { Tally } from '../habits/checklist';
import type { Practice } from '../habits/practice';
import type { Schedule } from '../habits/schedule';
import { dueDay, nextDayNumber } from '../plans/schedule';

export const TimeSchema = v.pipe(v.string(), v.isoTime('Choose a time of day.'));

export type ReminderOwner = { habitId: string } | { novenaRunId: string } | { planRunId: string };

export type ReminderSubject =
  | { kind: 'habit'; id: string; name: string; link: Practice | null; schedule: Schedule }
  | { kind: 'novena' | 'plan'; id: string };

/** There is something to do on each of `weekdays`, from the day `from` onwards. */
export interface Due {
  from: Day;
  weekdays: readonly Weekday[];
}

export interface Reminder {
  id: string;
  /** `HH:mm` on the local clock, wherever the phone is. */
  time: string;
  owner: ReminderOwner;
  subject: ReminderSubject;
  due: Due;
}

/** A habit kept so many times a week or month is due each day until that number is reached. */
export function habitDue(schedule: Schedule, tally: Tally, today: Day): Due {
  const ticksToday = tally.doneAt ? 1 : 0;
  const from = addDays(today, ticksToday);
  if (schedule.kind === 'weekdays') return { from, weekdays: schedule.targetWeekdays };
  const [others, span] =
    schedule.kind === 'weekly'
      ? [tally.othersInWeek, weekSpan(today)]
      : [tally.othersInMonth, monthSpan(monthOf(today))];
  const reached = others + ticksToday >= schedule.times;
  return { from: reached ? addDays(span.last, 1) : from, weekdays: WEEKDAYS };
}

export interface RunProgress {
  startDay: Day;
  done: readonly { dayNumber: number; day: Day }[];
}

/** A novena or a plan asks for one of its days a day, however far behind it is. */
export function runDue({ startDay, done }: RunProgress, today: Day): Due {
  const doneNumbers = done.map(({ dayNumber }) => dayNumber);
  const scheduled = dueDay({ startDay }, nextDayNumber(doneNumbers, Infinity) ?? 1);
  const free = done.some(({ day }) => day === today) ? addDays(today, 1) : today;
  return { from: scheduled > free ? scheduled : free, weekdays: WEEKDAYS };
}
