import { addDays, eachDay, weekdayOf, type Day, type Weekday } from '../day';
import { stampAt, wallClock, type Moment } from '../moment';
import type { Settings } from '../settings';
import type { Reminder } from './reminder';
import { notificationWords, RENEWAL_WORDS } from './wording';

/** iOS drops any pending notification past this many. */
const MOST_ALARMS = 64;
const DATED_DAYS = 8 * 7;
/** Android is given a date without its year. */
const FURTHEST_DAYS = 360;

/** None names an instant or a zone, so each rings by the clock of wherever the phone is. */
export type AlarmDays =
  { kind: 'daily' } | { kind: 'weekly'; weekday: Weekday } | { kind: 'once'; date: Day };

/** One pending notification. */
export interface Alarm {
  id: string;
  /** Null on the alarm that asks for the app to be opened. */
  reminderId: string | null;
  title: string;
  body: string;
  time: string;
  days: AlarmDays;
}

type Choices = Pick<Settings, 'dayEndsAt' | 'appLock'>;

/**
 * A repeating alarm rings for ever but cannot skip a turn. So a weekday repeats if its next turn is
 * due, and is otherwise given dates.
 */
function turnsOf({ time, due }: Reminder, now: Moment, dayEndsAt: number) {
  const today = stampAt(now, dayEndsAt).day;
  // A time before the day's end comes on the calendar's next date.
  const dateOf = (day: Day) => addDays(day, Number(time.slice(0, 2)) < dayEndsAt ? 1 : 0);
  const first = `${dateOf(today)}T${time}` > wallClock(now) ? today : addDays(today, 1);
  const kept = (start: Day, count: number) =>
    eachDay({ first: start, last: addDays(start, count - 1) }).filter((day) =>
      due.weekdays.includes(weekdayOf(day)),
    );
  const turn = (day: Day, days: AlarmDays) => ({ next: `${dateOf(day)}T${time}`, days });

  const repeating = kept(first, 7).filter((day) => day >= due.from);
  if (repeating.length === 7) return [turn(first, { kind: 'daily' })];
  const covered = repeating.map(weekdayOf);
  const furthest = addDays(today, FURTHEST_DAYS);
  return [
    ...repeating.map((day) => turn(day, { kind: 'weekly', weekday: weekdayOf(dateOf(day)) })),
    ...kept(due.from, DATED_DAYS)
      .filter((day) => day <= furthest && !covered.includes(weekdayOf(day)))
      .map((day) => turn(day, { kind: 'once', date: dateOf(day) })),
  ];
}

/** Everything that should be pending. If there is too much, the soonest are kept. */
export function planAlarms(reminders: readonly Reminder[], now: Moment, choices: Choices): Alarm[] {
  const turns = reminders
    .flatMap((reminder) =>
      turnsOf(reminder, now, choices.dayEndsAt).map((turn) => ({ ...turn, reminder })),
    )
    .sort((one, other) => Number(one.next > other.next) - Number(one.next < other.next));

  return turns.slice(0, MOST_ALARMS).map(({ reminder, days, next }, index): Alarm => {
    const { id, time, subject } = reminder;
    if (turns.length > MOST_ALARMS && index === MOST_ALARMS - 1) {
      const once = { kind: 'once', date: next.slice(0, 10) } as const;
      return { id: 'renewal', reminderId: null, ...RENEWAL_WORDS, time, days: once };
    }
    const words = notificationWords(subject, choices.appLock);
    return { id: [id, ...Object.values(days)].join(':'), reminderId: id, ...words, time, days };
  });
}
