import { addDays, isDay, type Day } from '../day';
import { isInCalendar } from '../liturgy/calendar-span';
import type { LiturgicalDay } from '../liturgy/liturgical-day';
import type { NovenaFeast } from './novena';

/** Only a solemnity is transferred, and these are the ones that can meet a higher day. */
const TRANSFERABLE: Partial<Record<string, string>> = {
  '03-19': 'joseph_spouse_of_mary',
  '03-25': 'annunciation_of_the_lord',
  '06-24': 'nativity_of_john_the_baptist',
  '06-29': 'peter_and_paul_apostles',
  '12-08': 'immaculate_conception_of_the_blessed_virgin_mary',
};

/** The calendar omits these memorials in some years. Their day still follows the solemnity. */
const FOLLOWS: Partial<Record<string, string>> = {
  immaculate_heart_of_mary: 'most_sacred_heart_of_jesus',
  mary_mother_of_the_church: 'pentecost_sunday',
};

export interface FeastDates {
  feast: Day;
  /** Begun on this day, the novena ends on the eve of the feast. */
  begin: Day;
}

const twoDigits = (number: number | null) => String(number).padStart(2, '0');

function keptOn(celebrationId: string, from: Day, calendar: readonly LiturgicalDay[]) {
  const wanted = FOLLOWS[celebrationId] ?? celebrationId;
  return calendar
    .filter(
      (kept) =>
        kept.celebrationId === wanted || kept.optionalMemorials.some(({ id }) => id === wanted),
    )
    .map(({ day }) => (wanted === celebrationId ? day : addDays(day, 1)))
    .find((day) => day >= from);
}

function feastFrom(feast: NovenaFeast, from: Day, calendar: readonly LiturgicalDay[]) {
  if (feast.feastCelebrationId) return keptOn(feast.feastCelebrationId, from, calendar);
  if (feast.feastMonth === null) return undefined;
  const date = `${twoDigits(feast.feastMonth)}-${twoDigits(feast.feastDay)}`;
  const year = Number(from.slice(0, 4));
  const own = [`${year}-${date}`, `${year + 1}-${date}`].find((day) => isDay(day) && day >= from);
  const solemnity = TRANSFERABLE[date];
  if (!own || !solemnity) return own;
  return keptOn(solemnity, from, calendar) ?? (isInCalendar(own) ? undefined : own);
}

/**
 * The first feast on or after `from`. One that can move is sought in `calendar`, which starts on
 * the day before. Outside the calendar's years a fixed feast keeps its date and a movable one has
 * none.
 */
export function nextFeast(
  novena: NovenaFeast,
  from: Day,
  calendar: readonly LiturgicalDay[],
): FeastDates | null {
  const feast = feastFrom(novena, from, calendar);
  return feast ? { feast, begin: addDays(feast, -9) } : null;
}
