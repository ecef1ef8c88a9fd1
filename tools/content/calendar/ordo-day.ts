import type { LiturgicalDay as RomcalDay } from 'romcal';

import type { LiturgicalColour } from '../../../src/domain/liturgy/colour';
import type { OrdoDay } from '../../../src/domain/liturgy/lectionary';
import type { Rank, Season } from '../../../src/domain/liturgy/liturgical-day';
import { titleOf } from './titles';

const COLOURS = {
  WHITE: 'white',
  GREEN: 'green',
  PURPLE: 'violet',
  RED: 'red',
  ROSE: 'rose',
} as const;
const RANKS = {
  SOLEMNITY: 'solemnity',
  SUNDAY: 'sunday',
  FEAST: 'feast',
  MEMORIAL: 'memorial',
  WEEKDAY: 'weekday',
} as const;
const SEASONS = {
  ADVENT: 'advent',
  CHRISTMAS_TIME: 'christmas',
  ORDINARY_TIME: 'ordinary',
  LENT: 'lent',
  EASTER_TIME: 'easter',
} as const;
const SUNDAY_CYCLES = { YEAR_A: 'A', YEAR_B: 'B', YEAR_C: 'C' } as const;
const WEEKDAY_CYCLES = { YEAR_1: 'I', YEAR_2: 'II' } as const;

/** Where the Missal's rank is not romcal's. */
const MISSAL_RANKS: Record<string, Rank> = {
  thursday_of_the_lords_supper: 'triduum',
  friday_of_the_passion_of_the_lord: 'triduum',
  holy_saturday: 'triduum',
  easter_sunday: 'solemnity',
  baptism_of_the_lord: 'feast',
  commemoration_of_all_the_faithful_departed: 'commemoration',
};

function translate<Term>(
  terms: Record<string, Term>,
  key: string | undefined,
  day: RomcalDay,
): Term {
  const term = terms[key ?? ''];
  if (term) return term;
  throw new Error(
    `${day.date} (${day.id}) needs one of ${Object.keys(terms).join(', ')}, and has ${key}.`,
  );
}

function colourOf(day: RomcalDay): LiturgicalColour {
  if (day.id === 'holy_saturday') return 'white';
  // A saint who is only commemorated leaves the weekday its colour.
  return translate(COLOURS, day.colors[0] ?? day.weekday?.colors[0], day);
}

function weekOf({ id, calendar }: RomcalDay, season: Season): number | null {
  if (season === 'christmas' || season === 'triduum' || id === 'pentecost_sunday') return null;
  return calendar.weekOfSeason || null;
}

/** Parts a date's celebrations into the one that is kept and those that may be. */
function choose([first, ...others]: RomcalDay[]): { kept: RomcalDay; optional: RomcalDay[] } {
  if (!first) throw new Error('romcal gave a date without a celebration.');
  if (first.id === 'holy_thursday' && others[0]) return { kept: others[0], optional: [] };
  if (first.rank === 'WEEKDAY') return { kept: first, optional: others };
  const rivals = others.filter(({ rank }) => rank === 'MEMORIAL');
  if (first.id === 'immaculate_heart_of_mary' && rivals.length > 0 && first.weekday) {
    return { kept: first.weekday, optional: [first, ...rivals] };
  }
  return { kept: first, optional: [] };
}

function weekdayIdOf(day: RomcalDay, rank: Rank): string | null {
  if (day.id === 'thursday_of_the_lords_supper') return 'holy_thursday';
  if (rank === 'memorial') return day.weekday?.id ?? null;
  return rank === 'weekday' ? day.id : null;
}

/** Puts romcal's celebrations of one date in the app's terms. */
export function toOrdoDay(celebrations: RomcalDay[]): OrdoDay {
  const { kept, optional } = choose(celebrations);
  const rank = MISSAL_RANKS[kept.id] ?? translate(RANKS, kept.rank, kept);
  const season = rank === 'triduum' ? 'triduum' : translate(SEASONS, kept.seasons.at(-1), kept);
  return {
    day: kept.date,
    celebrationId: kept.id,
    weekdayId: weekdayIdOf(kept, rank),
    title: titleOf(kept),
    rank,
    colour: colourOf(kept),
    season,
    seasonWeek: weekOf(kept, season),
    sundayCycle: translate(SUNDAY_CYCLES, kept.cycles.sundayCycle, kept),
    weekdayCycle: translate(WEEKDAY_CYCLES, kept.cycles.weekdayCycle, kept),
    optionalMemorials: optional.map((day) => ({
      id: day.id,
      title: titleOf(day),
      colour: colourOf(day),
    })),
  };
}
