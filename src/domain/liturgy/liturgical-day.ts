import type { Day } from '../day';
import type { LiturgicalColour } from './colour';

export const SEASON_NAMES = {
  advent: 'Advent',
  christmas: 'Christmas Time',
  ordinary: 'Ordinary Time',
  lent: 'Lent',
  triduum: 'Paschal Triduum',
  easter: 'Easter Time',
} as const;
export type Season = keyof typeof SEASON_NAMES;

export const RANK_NAMES = {
  triduum: 'Paschal Triduum',
  solemnity: 'Solemnity',
  sunday: 'Sunday',
  feast: 'Feast',
  commemoration: 'Commemoration',
  memorial: 'Memorial',
  weekday: 'Weekday',
} as const;
export type Rank = keyof typeof RANK_NAMES;

export const COLOUR_NAMES: Record<LiturgicalColour, string> = {
  white: 'White',
  green: 'Green',
  violet: 'Violet',
  red: 'Red',
  rose: 'Rose',
};

export type SundayCycle = 'A' | 'B' | 'C';
export type WeekdayCycle = 'I' | 'II';

/** A celebration that a parish may keep in place of the weekday. */
export type OptionalMemorial = { id: string; title: string; colour: LiturgicalColour };

export type LiturgicalDay = {
  day: Day;
  /** romcal's id, such as `thomas_aquinas_priest`. */
  celebrationId: string;
  title: string;
  rank: Rank;
  season: Season;
  /** Null where weeks are not numbered: Christmas Time, the days after Ash Wednesday, the Triduum. */
  seasonWeek: number | null;
  colour: LiturgicalColour;
  sundayCycle: SundayCycle;
  weekdayCycle: WeekdayCycle;
  optionalMemorials: OptionalMemorial[];
};
