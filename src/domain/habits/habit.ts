import * as v from 'valibot';

import type { Day } from '../day';
import { WEEKDAYS } from '../day-format';
import { isPractice, splitPractice, type Practice, type PracticeKind } from './practice';
import { MOST_TIMES, type SchedulePeriod } from './schedule';

export const HABIT_CATEGORIES = [
  'prayer',
  'scripture',
  'sacrament',
  'devotion',
  'service',
  'other',
] as const;

export type HabitCategory = (typeof HABIT_CATEGORIES)[number];

const USUAL_CATEGORIES: Record<PracticeKind, HabitCategory> = {
  prayer: 'prayer',
  rosary: 'devotion',
  chaplet: 'devotion',
  scripture: 'scripture',
  mass: 'sacrament',
  confession: 'sacrament',
  service: 'service',
};

export const usualCategoryOf = (link: Practice | null) =>
  USUAL_CATEGORIES[splitPractice(link ?? 'prayer').kind];

const LONGEST_NAME = 40;

const tidyName = (name: string) =>
  name
    .normalize('NFC')
    .replace(/[\s\u200B\p{Cc}]+/gu, ' ')
    .trim();

// Phone keyboards curl apostrophes and desktop ones do not.
const comparable = (name: string) => tidyName(name).toLowerCase().replace(/’/g, "'");

export const isSameName = (one: string, other: string) => comparable(one) === comparable(other);

const times = (most: number) => v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(most));

export const HabitDraftSchema = v.object({
  name: v.pipe(
    v.string(),
    v.transform(tidyName),
    v.nonEmpty('Give the habit a name.'),
    v.check(
      (name) => [...name].length <= LONGEST_NAME,
      `A name can have at most ${LONGEST_NAME} characters.`,
    ),
  ),
  category: v.picklist(HABIT_CATEGORIES),
  link: v.nullable(v.custom<Practice>(isPractice)),
  schedule: v.variant('kind', [
    v.object({
      kind: v.literal('weekdays'),
      targetWeekdays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty('Choose at least one day.')),
    }),
    v.object({ kind: v.literal('weekly'), times: times(MOST_TIMES.weekly) }),
    v.object({ kind: v.literal('monthly'), times: times(MOST_TIMES.monthly) }),
  ]),
});

export type HabitDraft = v.InferOutput<typeof HabitDraftSchema>;

/** `schedule` is the present one, and `periods` are all that it has had, oldest first. */
export interface Habit extends HabitDraft {
  id: string;
  createdAt: Day;
  archived: boolean;
  periods: SchedulePeriod[];
}
