import type { HabitDraft } from './habit';
import { EVERY_DAY } from './schedule';

export interface Suggestion extends HabitDraft {
  purpose: string;
}

export const STARTER_HABITS: readonly Suggestion[] = [
  {
    name: 'Morning Prayer',
    purpose: 'Give the day to God as it begins',
    category: 'prayer',
    link: 'prayer:morning-prayer',
    schedule: EVERY_DAY,
  },
  {
    name: 'Rosary',
    purpose: 'Ponder the life of Christ with his Mother',
    category: 'devotion',
    link: 'rosary',
    schedule: EVERY_DAY,
  },
  {
    name: 'Scripture',
    purpose: 'The day’s readings, or a chapter',
    category: 'scripture',
    link: 'scripture',
    schedule: EVERY_DAY,
  },
  {
    name: 'Mass',
    purpose: 'Keep the Lord’s Day',
    category: 'sacrament',
    link: 'mass',
    schedule: { kind: 'weekdays', targetWeekdays: [0] },
  },
];

export const PLAN_OF_LIFE: readonly Suggestion[] = [
  ...STARTER_HABITS,
  {
    name: 'Angelus',
    purpose: 'Pause at noon to recall the Incarnation',
    category: 'prayer',
    link: 'prayer:angelus',
    schedule: EVERY_DAY,
  },
  {
    name: 'Night examen',
    purpose: 'Look back over the day with God',
    category: 'prayer',
    link: 'prayer:examen',
    schedule: EVERY_DAY,
  },
  {
    name: 'Spiritual reading',
    purpose: 'Ten minutes with a good book',
    category: 'other',
    link: null,
    schedule: { kind: 'weekly', times: 3 },
  },
  {
    name: 'Confession',
    purpose: 'Begin again',
    category: 'sacrament',
    link: 'confession',
    schedule: { kind: 'monthly', times: 1 },
  },
  {
    name: 'Friday penance',
    purpose: 'A small sacrifice in memory of the Cross',
    category: 'devotion',
    link: null,
    schedule: { kind: 'weekdays', targetWeekdays: [5] },
  },
];
