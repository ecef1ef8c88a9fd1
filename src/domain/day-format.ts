import { weekdayOf, type Day, type Month, type Weekday } from './day';

// The app is in English, and a Day has no zone to convert: two name lists are all it takes.
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

export const weekdayName = (weekday: Weekday): string => WEEKDAY_NAMES[weekday];

export const monthName = (dayOrMonth: Day | Month): string =>
  MONTH_NAMES[Number(dayOrMonth.slice(5, 7)) - 1] ?? '';

export const dayOfMonth = (day: Day) => Number(day.slice(8));

/** "January 2027" */
export const formatMonth = (month: Month) => `${monthName(month)} ${month.slice(0, 4)}`;

/** "January 28" */
export const formatMonthDay = (day: Day) => `${monthName(day)} ${dayOfMonth(day)}`;

/** "Thursday, January 28" */
export const formatWeekdayDate = (day: Day) =>
  `${weekdayName(weekdayOf(day))}, ${formatMonthDay(day)}`;

/** "January 28, 2027" */
export const formatDate = (day: Day) => `${formatMonthDay(day)}, ${day.slice(0, 4)}`;

/** With its year, unless that is this year. */
export const formatNearDate = (day: Day, today: Day) =>
  day.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(day) : formatDate(day);
