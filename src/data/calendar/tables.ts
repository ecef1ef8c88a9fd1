import type { Day } from '../../domain/day';
import type { LectionaryRow, OrdoDay } from '../../domain/liturgy/lectionary';
import type { SundayCycle, WeekdayCycle } from '../../domain/liturgy/liturgical-day';

export interface CalendarTables {
  /** The General Roman Calendar in full, then only the dates that each other layer changes. */
  calendarDays: {
    layer: string;
    day: Day;
    entryId: number;
    sundayCycle: SundayCycle;
    weekdayCycle: WeekdayCycle;
  };
  /** What is kept on a date. Dates that are alike share an entry. */
  calendarEntries: Omit<OrdoDay, 'day' | 'sundayCycle' | 'weekdayCycle' | 'optionalMemorials'> & {
    entryId: number;
    /** `OptionalMemorial[]` as JSON. */
    optionalMemorials: string;
  };
  lectionary: LectionaryRow;
}
