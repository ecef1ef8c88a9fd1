export const NOVENA_GROUPS = ['trinity', 'our-lady', 'angels', 'saints', 'needs'] as const;

export type NovenaGroup = (typeof NOVENA_GROUPS)[number];

export interface NovenaRow {
  /** The novena's place in order of title, from 1. It changes between builds; `id` does not. */
  position: number;
  id: string;
  title: string;
  group: NovenaGroup;
  /** A JSON array of strings. */
  needs: string;
  saintId: string | null;
  /** A fixed feast has a month and a day. A movable one has romcal's id instead. */
  feastMonth: number | null;
  feastDay: number | null;
  feastCelebrationId: string | null;
  introduction: string;
  prayer: string;
  prayerSource: 'original' | 'traditional';
}

export interface NovenaDayRow {
  novenaId: string;
  /** From 1 to 9. */
  number: number;
  theme: string;
  citation: string;
  meditation: string;
  prayer: string;
}

export interface NovenaTables {
  novenas: NovenaRow;
  novenaDays: NovenaDayRow;
  /** A contentless FTS5 index of `foldText` text: join `rowid` to `position`. */
  novenaSearch: { rowid: number; title: string; needs: string };
}
