import type { Day, DaySpan } from '../../domain/day';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import type { OrdoDay } from '../../domain/liturgy/lectionary';
import type { OptionalMemorial } from '../../domain/liturgy/liturgical-day';
import type { ContentDb } from '../content-db';
import { layersOf } from './layers';

export async function readOrdo(
  content: ContentDb,
  { first, last, choice }: DaySpan & { choice: CalendarChoice },
): Promise<OrdoDay[]> {
  const layers = layersOf(choice);
  const rows = await content
    .selectFrom('calendarDays')
    .innerJoin('calendarEntries', 'calendarEntries.entryId', 'calendarDays.entryId')
    .select(['layer', 'day', 'celebrationId', 'weekdayId', 'title', 'rank', 'colour'])
    .select(['season', 'seasonWeek', 'sundayCycle', 'weekdayCycle', 'optionalMemorials'])
    .where('layer', 'in', layers)
    .where('day', '>=', first)
    .where('day', '<=', last)
    .orderBy('day')
    .execute();

  // The first layer holds every date, so it sets their order.
  const days = new Map<Day, OrdoDay>();
  for (const wanted of layers) {
    for (const { layer, optionalMemorials, ...row } of rows) {
      if (layer !== wanted) continue;
      days.set(row.day, {
        ...row,
        optionalMemorials: JSON.parse(optionalMemorials) as OptionalMemorial[],
      });
    }
  }
  return [...days.values()];
}
