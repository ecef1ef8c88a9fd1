import { GeneralRoman_En } from '@romcal/calendar.general-roman';
import { UnitedStates_En } from '@romcal/calendar.united-states';
import { Romcal } from 'romcal';

import type { CalendarChoice } from '../../../src/domain/liturgy/calendar-choice';
import { CALENDAR_SPAN } from '../../../src/domain/liturgy/calendar-span';
import type { OrdoDay } from '../../../src/domain/liturgy/lectionary';
import {
  addGeneralCelebrations,
  addUnitedStatesCelebrations,
  readByDateAfterEpiphany,
} from './additions';
import { restoreLostFeasts } from './lost-feasts';
import { toOrdoDay } from './ordo-day';

const BUNDLES = { general: GeneralRoman_En, us: UnitedStates_En };

const yearOf = (day: string) => Number(day.slice(0, 4));

/** Every date of the span. `onSunday` moves Epiphany, the Ascension and Corpus Christi together. */
export async function computeOrdo(
  calendar: CalendarChoice['calendar'],
  { onSunday }: { onSunday: boolean },
): Promise<OrdoDay[]> {
  // romcal starts i18next, which would otherwise print an advertisement.
  process.env.I18NEXT_NO_SUPPORT_NOTICE = '1';
  const romcal = new Romcal({
    localizedCalendar: BUNDLES[calendar],
    epiphanyOnSunday: onSunday,
    ascensionOnSunday: onSunday,
    corpusChristiOnSunday: onSunday,
  });
  const years: OrdoDay[][] = [];
  for (let year = yearOf(CALENDAR_SPAN.first); year <= yearOf(CALENDAR_SPAN.last); year++) {
    years.push(Object.values(await romcal.generateCalendar(year)).map(toOrdoDay));
  }

  restoreLostFeasts(years);
  const days = years.flat();
  days.forEach((day, index) => addGeneralCelebrations(day, days[index - 1]));
  if (calendar === 'us') days.forEach(addUnitedStatesCelebrations);
  if (!onSunday) days.forEach(readByDateAfterEpiphany);
  return days;
}
