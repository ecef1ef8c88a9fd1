import { daysBetween, type Day } from '../day';
import { dayOfMonth } from '../day-format';
import { plural } from '../plural';

export interface Confession {
  id: string;
  day: Day;
}

const monthNumber = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** As a penitent would put it: "5 days", "3 weeks", "14 months", "12 years". */
function spanOf(last: Day, today: Day): string {
  const days = daysBetween(last, today);
  const months =
    monthNumber(today) - monthNumber(last) - Number(dayOfMonth(today) < dayOfMonth(last));
  if (days < 14) return plural(days, 'day');
  if (months < 2) return plural(Math.floor(days / 7), 'week');
  return months < 24 ? plural(months, 'month') : plural(Math.floor(months / 12), 'year');
}

/** After a flight west, the last confession can be dated tomorrow. */
export function timeSince(last: Day, today: Day): string {
  if (last >= today) return 'Today';
  return daysBetween(last, today) === 1 ? 'Yesterday' : `${spanOf(last, today)} ago`;
}

export function openingWords(last: Day | undefined, today: Day): string {
  const when = last ? `${timeSince(last, today).toLowerCase()}.` : 'about … ago.';
  return `Bless me, Father, for I have sinned. My last confession was ${when}`;
}
