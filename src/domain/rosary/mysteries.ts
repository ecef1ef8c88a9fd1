import { weekdayOf, type Day } from '../day';

export const MYSTERY_NAMES = {
  joyful: 'Joyful Mysteries',
  luminous: 'Luminous Mysteries',
  sorrowful: 'Sorrowful Mysteries',
  glorious: 'Glorious Mysteries',
} as const;

export type Mysteries = keyof typeof MYSTERY_NAMES;

const FROM_SUNDAY = [
  'glorious',
  'joyful',
  'sorrowful',
  'glorious',
  'luminous',
  'sorrowful',
  'joyful',
] as const;

export const mysteriesOn = (day: Day): Mysteries => FROM_SUNDAY[weekdayOf(day)];

export const MYSTERY_SETS = Object.keys(MYSTERY_NAMES) as Mysteries[];

export const isMysteries = (value: unknown): value is Mysteries =>
  MYSTERY_SETS.some((set) => set === value);

export interface Mystery {
  title: string;
  /** The whole account, of which `citation` is the verse or two read at the decade. */
  passage: string;
  citation: string;
  fruit: string;
  meditation: string;
}
