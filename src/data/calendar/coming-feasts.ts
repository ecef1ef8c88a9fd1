import { addDays, type Day } from '../../domain/day';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import { isFeastDay } from '../../domain/liturgy/describe-day';
import type { ContentDb } from '../content-db';
import { readLiturgicalDays } from './days';

const FEASTS = 6;
/** Long enough to hold that many at any time of year. */
const DAYS_AHEAD = 90;

export async function readComingFeasts(
  content: ContentDb,
  { after, choice }: { after: Day; choice: CalendarChoice },
) {
  const span = { first: addDays(after, 1), last: addDays(after, DAYS_AHEAD) };
  const days = await readLiturgicalDays(content, { ...span, choice });
  return days.filter(isFeastDay).slice(0, FEASTS);
}
