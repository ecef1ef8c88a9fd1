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
import { restoreLostFeasts, type FixedFeast } from './lost-feasts';
import { toOrdoDay } from './ordo-day';

const BUNDLES = { general: GeneralRoman_En, us: UnitedStates_En };

const yearOf = (day: string) => Number(day.slice(0, 4));
const twoDigits = (number: number) => String(number).padStart(2, '0');

async function fixedFeastsOf(romcal: Romcal, days: OrdoDay[]): Promise<FixedFeast[]> {
  const definitions = await romcal.getAllDefinitions();
  const celebrations = new Map(days.map((day) => [day.celebrationId, day]));
  return [...celebrations.values()].flatMap(({ celebrationId, title, rank, colour }) => {
    const { month, date }: { month?: number; date?: number } = {
      ...definitions[celebrationId]?.dateDef,
    };
    if (!month || !date || (rank !== 'solemnity' && rank !== 'feast')) return [];
    return [{ celebrationId, title, rank, colour, date: `${twoDigits(month)}-${twoDigits(date)}` }];
  });
}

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

  const days = years.flat();
  const feasts = await fixedFeastsOf(romcal, days);
  for (const year of years) restoreLostFeasts(year, feasts);
  days.forEach(addGeneralCelebrations);
  if (calendar === 'us') days.forEach(addUnitedStatesCelebrations);
  if (!onSunday) days.forEach(readByDateAfterEpiphany);
  return days;
}
