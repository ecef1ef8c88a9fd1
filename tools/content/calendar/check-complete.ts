import { eachDay } from '../../../src/domain/day';
import { CALENDAR_SPAN } from '../../../src/domain/liturgy/calendar-span';
import type { LectionaryRow, OrdoDay } from '../../../src/domain/liturgy/lectionary';
import { lectionaryIdsOf, massesOfDay } from '../../../src/domain/liturgy/masses-of-day';
import { ContentError } from '../content-error';

/** Throws unless every date is there, with a first reading, a psalm and a Gospel in every layer. */
export function checkComplete(layers: Map<string, OrdoDay[]>, lectionary: LectionaryRow[]): void {
  const rowsById = Map.groupBy(lectionary, (row) => row.celebrationId);
  for (const [layer, days] of layers) {
    for (const day of days) {
      const rows = lectionaryIdsOf(day).flatMap((id) => rowsById.get(id) ?? []);
      const mass = massesOfDay(rows, day).find(({ id }) => id === 'day');
      const lacking = ['first', 'psalm', 'gospel'].filter(
        (kind) => !mass?.readings.some((reading) => reading.kind === kind),
      );
      if (lacking.length > 0) {
        throw new ContentError(
          `lectionary.tsv lacks ${lacking.join(', ')} for ${day.celebrationId} on ${day.day} (${layer}).`,
        );
      }
    }
  }
  const dates = new Set(layers.get('general')?.map(({ day }) => day));
  const absent = eachDay(CALENDAR_SPAN).find((day) => !dates.has(day));
  if (absent) throw new ContentError(`The calendar lacks ${absent}.`);
}
