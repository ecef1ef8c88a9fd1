import { weekdayOf } from '../../../src/domain/day';
import type { OrdoDay } from '../../../src/domain/liturgy/lectionary';

const dateOf = ({ day }: OrdoDay) => day.slice(5);

/** The titles of the celebrations for which romcal has no id. */
export const ADDED_CELEBRATIONS = {
  john_henry_newman_priest: 'Saint John Henry Newman, Priest and Doctor of the Church',
  day_of_prayer_for_the_legal_protection_of_unborn_children:
    'Day of Prayer for the Legal Protection of Unborn Children',
  independence_day: 'Independence Day',
  thanksgiving_day: 'Thanksgiving Day',
};

function offer(day: OrdoDay, id: keyof typeof ADDED_CELEBRATIONS): void {
  day.optionalMemorials.push({ id, title: ADDED_CELEBRATIONS[id], colour: 'white' });
}

/** What romcal lacks of the General Roman Calendar. */
export function addGeneralCelebrations(day: OrdoDay, eve: OrdoDay | undefined): void {
  // By the notification of March 24, 2018, this memorial is preferred to a saint's.
  if (eve?.celebrationId === 'pentecost_sunday' && day.rank === 'memorial') {
    day.celebrationId = 'mary_mother_of_the_church';
    day.title = 'The Blessed Virgin Mary, Mother of the Church';
    day.colour = 'white';
  }
  if (dateOf(day) === '10-09' && day.rank === 'weekday') offer(day, 'john_henry_newman_priest');
}

/** What romcal lacks of the calendar of the United States. */
export function addUnitedStatesCelebrations(day: OrdoDay): void {
  const date = dateOf(day);
  const weekday = weekdayOf(day.day);
  if ((date === '01-22' && weekday !== 0) || (date === '01-23' && weekday === 1)) {
    // Every diocese observes it, so it names the day. The weekday's readings stand.
    day.celebrationId = 'day_of_prayer_for_the_legal_protection_of_unborn_children';
    day.title = ADDED_CELEBRATIONS.day_of_prayer_for_the_legal_protection_of_unborn_children;
  }
  if (date === '07-04' && day.rank === 'weekday') offer(day, 'independence_day');
  if (date >= '11-22' && date <= '11-28' && weekday === 4) {
    // Its Mass may replace even an obligatory memorial.
    offer(day, 'thanksgiving_day');
  }
}

const READINGS_BY_DATE: Record<string, string> = {
  '01-07': 'monday_after_epiphany',
  '01-08': 'tuesday_after_epiphany',
  '01-09': 'wednesday_after_epiphany',
  '01-10': 'thursday_after_epiphany',
  '01-11': 'friday_after_epiphany',
  '01-12': 'saturday_after_epiphany',
};

/** Where Epiphany is on January 6, the weekdays after it take their readings by date. */
export function readByDateAfterEpiphany(day: OrdoDay): void {
  if (day.weekdayId?.endsWith('_after_epiphany'))
    day.weekdayId = READINGS_BY_DATE[dateOf(day)] ?? null;
}
