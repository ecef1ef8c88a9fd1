import { addDays, type Day } from '../day';
import { LECTIONARY_MASSES } from '../liturgy/lectionary';
import type { LiturgicalDay } from '../liturgy/liturgical-day';
import type { Mass } from '../liturgy/mass';
import { featuresOf, type MassFeature } from './features';

export interface Celebration extends Mass {
  /** The title of the day that is celebrated, which at a vigil is tomorrow. */
  dayTitle: string;
  features: MassFeature[];
}

const isOfTomorrow = (massId: string, today: LiturgicalDay) =>
  massId.endsWith('vigil') || (massId === 'night' && today.season === 'advent');

/** A saint's suggested readings do not make another Mass, and are left out. */
export function celebrationsOf(masses: Mass[], today: LiturgicalDay, tomorrow = today) {
  return masses
    .filter(({ id }) => LECTIONARY_MASSES.some((kind) => kind === id))
    .map((mass): Celebration => {
      const celebrated = isOfTomorrow(mass.id, today) ? tomorrow : today;
      return { ...mass, dayTitle: celebrated.title, features: featuresOf(celebrated, mass.id) };
    });
}

const NIGHT_MASSES_END = '03:00';

/** The guide follows the date, but does not turn the page on a Mass that runs past midnight. */
export function dayOfMass(openedOn: Day, today: Day, wallClock: string): Day {
  const isSameNight = today === addDays(openedOn, 1) && wallClock < `${today}T${NIGHT_MASSES_END}`;
  return isSameNight ? openedOn : today;
}
