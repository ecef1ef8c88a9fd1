import { bucketsOf } from '../../domain/analytics/periods';
import { PRAYER_KINDS, sumsOver } from '../../domain/analytics/series';
import { addDays, weekSpan, type Day } from '../../domain/day';
import type { UserDb } from '../user-db';
import { listDailyAmounts } from './records';

const WEEKS = 12;

/** Minutes prayed, week by week, up to and including this one. */
export async function readRecentPrayer(user: UserDb, today: Day) {
  const span = { first: addDays(weekSpan(today).first, -7 * (WEEKS - 1)), last: today };
  const weeks = bucketsOf(span);
  const amounts = await listDailyAmounts(user, span);
  const prayed = amounts.filter(({ measure }) => PRAYER_KINDS.some((kind) => kind === measure));
  return { weeks, minutes: sumsOver(weeks, prayed, today) };
}
