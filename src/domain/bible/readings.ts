import type { Day } from '../day';
import { formatNearDate } from '../day-format';
import { plural } from '../plural';

/** "today", "on January 3", "on May 9, 2026" */
export function whenRead(day: Day, today: Day): string {
  return day === today ? 'today' : `on ${formatNearDate(day, today)}`;
}

/** What unmarking a chapter would cost. A reading that is `alone` is all that its day holds. */
export function describeUnmarking(readings: { day: Day; alone: boolean }[], today: Day): string {
  const earlier = readings.filter(({ day }) => day !== today);
  const [first] = earlier;
  if (!first) return 'Unmarking takes it off the Atlas and out of today’s record.';
  const one = earlier.length === 1;
  const when = one ? whenRead(first.day, today) : `on ${earlier.length} earlier days`;
  const erases = `Unmarking takes it off the Atlas and erases the record that you read it ${when}.`;
  const lost = earlier.filter(({ alone }) => alone).length;
  if (lost === 0) return `${erases} ${one ? 'That day stays' : 'Those days stay'} active.`;
  const days = one ? 'That day' : plural(lost, 'day');
  return `${erases} ${days} would then be empty, and no longer count towards your streak or the Cross Journey.`;
}
