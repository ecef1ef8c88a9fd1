import { weekdayOf } from '../day';
import type { CalendarChoice } from './calendar-choice';
import type { LiturgicalDay } from './liturgical-day';

/** What a day asks of the faithful. */
export const PRECEPTS = ['fast', 'abstinence', 'obligation'] as const;
export type Precept = (typeof PRECEPTS)[number];

/** A precept, or the reason why one that people expect does not bind this year. */
export type Observance = Precept | 'abstinenceLifted' | 'obligationLifted' | 'feastTransferred';

export const OBSERVANCES: Record<Observance, { title: string; meaning: string }> = {
  fast: {
    title: 'Day of fast and abstinence',
    meaning: 'One full meal and two small ones, from age 18 to 59. No meat, from age 14.',
  },
  abstinence: { title: 'Day of abstinence', meaning: 'No meat, from age 14.' },
  obligation: {
    title: 'Holy day of obligation',
    meaning: 'Mass on the day or the evening before.',
  },
  abstinenceLifted: {
    title: 'No abstinence',
    meaning: 'A solemnity lifts the abstinence of a Friday in Lent.',
  },
  obligationLifted: {
    title: 'No obligation this year',
    meaning: 'The obligation to go to Mass is lifted when this day is a Saturday or a Monday.',
  },
  feastTransferred: {
    title: 'No obligation this year',
    meaning: 'The solemnity has moved from Sunday, and the obligation does not move with it.',
  },
};

const FAST_DAYS = ['ash_wednesday', 'friday_of_the_passion_of_the_lord'];
const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];

/** Canon 1251. */
function penanceOf({ day, celebrationId, season, rank }: LiturgicalDay): Observance | null {
  if (FAST_DAYS.includes(celebrationId)) return 'fast';
  if (season !== 'lent' || weekdayOf(day) !== FRIDAY) return null;
  return rank === 'solemnity' ? 'abstinenceLifted' : 'abstinence';
}

function unitedStatesHolyDayOf({ day, celebrationId }: LiturgicalDay): Observance | null {
  switch (celebrationId) {
    case 'nativity_of_the_lord':
    case 'ascension_of_the_lord':
      return 'obligation';
    case 'immaculate_conception_of_the_blessed_virgin_mary':
      // Divine Worship's note of January 23, 2025, which overrode a letter of September 2024.
      return day.endsWith('-12-08') ? 'obligation' : 'feastTransferred';
    case 'mary_mother_of_god':
    case 'assumption_of_the_blessed_virgin_mary':
    case 'all_saints':
      return [SATURDAY, MONDAY].includes(weekdayOf(day)) ? 'obligationLifted' : 'obligation';
    default:
      return null;
  }
}

/** Each bishops' conference sets its own holy days, so the General Calendar marks none. */
export function observanceOf(
  day: LiturgicalDay,
  calendar: CalendarChoice['calendar'],
): Observance | null {
  return penanceOf(day) ?? (calendar === 'us' ? unitedStatesHolyDayOf(day) : null);
}

export const isPrecept = (observance: Observance | null): observance is Precept =>
  PRECEPTS.some((precept) => precept === observance);
