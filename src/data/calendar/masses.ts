import { addDays, type Day } from '../../domain/day';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import { isInCalendar } from '../../domain/liturgy/calendar-span';
import type { Mass } from '../../domain/liturgy/mass';
import { lectionaryIdsOf, massesOfDay } from '../../domain/liturgy/masses-of-day';
import type { ContentDb } from '../content-db';
import { readOrdo } from './ordo';

/** The default Mass first, then all else that the date has. None outside `CALENDAR_SPAN`. */
export async function readMasses(
  content: ContentDb,
  { day, choice }: { day: Day; choice: CalendarChoice },
): Promise<Mass[]> {
  if (!isInCalendar(day)) return [];
  const [today, tomorrow] = await readOrdo(content, { first: day, last: addDays(day, 1), choice });
  if (!today) return [];
  const lectionary = await content
    .selectFrom('lectionary')
    .selectAll()
    .where('celebrationId', 'in', lectionaryIdsOf(today, tomorrow))
    .execute();
  return massesOfDay(lectionary, today, tomorrow);
}
