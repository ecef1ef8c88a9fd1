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
