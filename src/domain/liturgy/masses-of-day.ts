import { weekdayOf, weekSpan } from '../day';
import {
  slotsOf,
  type Cycle,
  type LectionaryMass,
  type LectionaryRow,
  type OrdoDay,
  type Slots,
} from './lectionary';
import type { Mass } from './mass';
import { inOrderOfMass } from './reading-order';

const PRINCIPAL_MASS_TITLES: Record<string, string> = {
  nativity_of_the_lord: 'Mass during the Day',
  thursday_of_the_lords_supper: 'Evening Mass of the Lord’s Supper',
  friday_of_the_passion_of_the_lord: 'Celebration of the Lord’s Passion',
  holy_saturday: 'Easter Vigil',
};

const OCCASIONS: Partial<Record<LectionaryMass, string>> = {
  optional: 'Suggested readings',
  chrism: 'At the cathedral, often on an earlier day',
  scrutiny: 'At the Scrutinies, and allowed at any Mass',
  vigil: 'In the evening',
  extended_vigil: 'In the evening',
};

/** Sunday feasts that have one reading before the Gospel in the years when they fall on a weekday. */
const SUNDAY_FEASTS = ['baptism_of_the_lord', 'holy_family_of_jesus_mary_and_joseph'];

/** Their readings of Year A, which prepare adults for Baptism, may be used in every year. */
const SCRUTINY_SUNDAYS = ['lent_3_sunday', 'lent_4_sunday', 'lent_5_sunday'];

const cyclesOf = (day: OrdoDay): Cycle[] => [day.sundayCycle, day.weekdayCycle, '*'];

/** A weekday varies by Sunday cycle so as not to repeat an earlier day, which a feast may displace. */
function weekdayCyclesOf(day: OrdoDay): Cycle[] {
  const transfiguration = `${day.day.slice(0, 4)}-08-06`;
  const cameEarlierInWeek = weekSpan(day.day).first <= transfiguration && transfiguration < day.day;
  return cameEarlierInWeek ? [day.weekdayCycle, '*'] : cyclesOf(day);
}

/** In Lent and from December 17 to 31 a saint is at most commemorated, in the collect. */
const onlyCommemorates = ({ season, day }: OrdoDay) => season === 'lent' || day.slice(5) >= '12-17';

function withOneReadingBeforeGospel({ first = [], second = [], ...others }: Slots): Slots {
  return { ...others, first: [...first, ...second] };
}

function principalMass(lectionary: LectionaryRow[], day: OrdoDay): Mass {
  const properId = day.rank === 'weekday' ? null : day.celebrationId;
  const slots = {
    ...slotsOf(lectionary, day.weekdayId, 'day', weekdayCyclesOf(day)),
    ...slotsOf(lectionary, properId, 'day', cyclesOf(day)),
    ...slotsOf(lectionary, properId, 'easter_vigil', cyclesOf(day)),
  };
  const isShortened = SUNDAY_FEASTS.includes(day.celebrationId) && weekdayOf(day.day) !== 0;
  return {
    id: 'day',
    title: PRINCIPAL_MASS_TITLES[day.celebrationId] ?? 'Mass of the Day',
    season: day.season,
    colour: day.colour,
    readings: inOrderOfMass(isShortened ? withOneReadingBeforeGospel(slots) : slots),
  };
}

/** Every Mass of a date, the default first. `lectionary` holds at least `lectionaryIdsOf` them. */
export function massesOfDay(
  lectionary: LectionaryRow[],
  today: OrdoDay,
  tomorrow?: OrdoDay,
): Mass[] {
  const mass = (id: string | null, kind: LectionaryMass, title: string, day = today): Mass => ({
    id: kind === 'optional' && id ? id : kind,
    title,
    occasion: OCCASIONS[kind],
    season: day.season,
    colour: day.colour,
    readings: inOrderOfMass(slotsOf(lectionary, id, kind, cyclesOf(day))),
  });
  const masses = [
    principalMass(lectionary, today),
    mass(today.celebrationId, 'night', 'Mass during the Night'),
    mass(today.celebrationId, 'dawn', 'Mass at Dawn'),
    mass(today.weekdayId, 'chrism', 'Chrism Mass'),
    mass(
      today.celebrationId,
      'optional',
      today.rank === 'weekday' ? 'Optional Readings of the Week' : today.title,
    ),
    ...today.optionalMemorials.map(({ id, title, colour }) => {
      // One that is a feast in some countries has only that feast's readings.
      const suggested = mass(id, 'optional', title);
      const { readings } = suggested.readings.length > 0 ? suggested : mass(id, 'day', title);
      const occasion = onlyCommemorates(today)
        ? 'For private reading, not at Mass'
        : suggested.occasion;
      return { ...suggested, occasion, colour, readings };
    }),
  ];
  if (SCRUTINY_SUNDAYS.includes(today.celebrationId) && today.sundayCycle !== 'A') {
    masses.push({
      ...principalMass(lectionary, { ...today, sundayCycle: 'A' }),
      id: 'scrutiny',
      title: 'Readings of Year A',
      occasion: OCCASIONS.scrutiny,
    });
  }
  // A solemnity of the Lord keeps its own evening when a saint's follows it.
  if (tomorrow && today.rank !== 'solemnity') {
    const { celebrationId, title } = tomorrow;
    const feast = title.replace(/^The /, 'the ');
    masses.push(
      mass(celebrationId, 'vigil', `Vigil of ${feast}`, tomorrow),
      mass(celebrationId, 'extended_vigil', `Extended Vigil of ${feast}`, tomorrow),
      // Many parishes begin it before midnight.
      mass(celebrationId, 'night', 'Christmas Mass during the Night', tomorrow),
    );
  }
  return masses.filter(({ readings }) => readings.length > 0);
}

/** The celebrations under which the lectionary may hold readings for a date. */
export function lectionaryIdsOf(today: OrdoDay, tomorrow?: OrdoDay): string[] {
  const memorialIds = today.optionalMemorials.map(({ id }) => id);
  const ids = [today.celebrationId, today.weekdayId, tomorrow?.celebrationId, ...memorialIds];
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}
