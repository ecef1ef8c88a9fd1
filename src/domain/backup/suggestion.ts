import { daysBetween, type Day } from '../day';

const MONTH_IN_DAYS = 30;

/** Due when a record has gone a month without a backup, and not for a month after "Not now". */
export function isExportDue(firstUnsavedDay: Day | null, declinedDay: Day | null, today: Day) {
  const isMonthAgo = (day: Day) => daysBetween(day, today) >= MONTH_IN_DAYS;
  if (!firstUnsavedDay || !isMonthAgo(firstUnsavedDay)) return false;
  return !declinedDay || isMonthAgo(declinedDay);
}
