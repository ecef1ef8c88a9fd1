import type { Novena, NovenaDay } from '../../domain/novenas/novena';

export interface NovenaTables {
  novenas: Omit<Novena, 'needs' | 'days'> & {
    /** The novena's place in order of subject, from 1. It changes between builds; `id` does not. */
    position: number;
    /** A JSON array of strings. */
    needs: string;
  };
  novenaDays: NovenaDay & { novenaId: string };
  /** A contentless FTS5 index of `foldText` text: join `rowid` to `position`. */
  novenaSearch: { rowid: number; title: string; needs: string };
}
