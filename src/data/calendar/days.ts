import type { Day, DaySpan } from '../../domain/day';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import type { LiturgicalDay } from '../../domain/liturgy/liturgical-day';
import type { ContentDb } from '../content-db';
import { readOrdo } from './ordo';

/** In order of date. Dates outside `CALENDAR_SPAN` are left out. */
export function readLiturgicalDays(
  content: ContentDb,
  span: DaySpan & { choice: CalendarChoice },
): Promise<LiturgicalDay[]> {
  return readOrdo(content, span);
}

/** Null outside `CALENDAR_SPAN`. */
export async function readLiturgicalDay(
  content: ContentDb,
  { day, choice }: { day: Day; choice: CalendarChoice },
): Promise<LiturgicalDay | null> {
  const [found] = await readOrdo(content, { first: day, last: day, choice });
  return found ?? null;
}
