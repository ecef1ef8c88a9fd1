import type { Source } from '../prayer/prayer';

export const NOVENA_GROUPS = ['trinity', 'our-lady', 'angels', 'saints', 'needs'] as const;

export type NovenaGroup = (typeof NOVENA_GROUPS)[number];

/** A fixed feast has a month and a day. A movable one has romcal's id instead. */
export interface NovenaFeast {
  feastMonth: number | null;
  feastDay: number | null;
  feastCelebrationId: string | null;
}

export interface NovenaDay {
  /** From 1 to 9. */
  number: number;
  theme: string;
  citation: string;
  meditation: string;
  prayer: string;
}

export interface Novena extends NovenaFeast {
  id: string;
  title: string;
  group: NovenaGroup;
  needs: string[];
  saintId: string | null;
  introduction: string;
  prayer: string;
  prayerSource: Source;
  days: NovenaDay[];
}

/** "Fathers, workers, a happy death" */
export const describeNeeds = (needs: readonly string[]) =>
  needs.join(', ').replace(/^./, (initial) => initial.toUpperCase());
