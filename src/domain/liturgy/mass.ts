import type { LiturgicalColour } from './colour';
import type { Season } from './liturgical-day';

/** At a long vigil every Old Testament reading is a `first`, and the epistle is the `second`. */
export type ReadingKind = 'procession' | 'first' | 'psalm' | 'second' | 'gospel';

export type Reading = {
  kind: ReadingKind;
  label: string;
  /** The default first, then alternatives and shorter forms. */
  citations: string[];
};

export type Mass = {
  /** Unique among the Masses of a date. */
  id: string;
  title: string;
  /** When or whether it is used, where its title does not say. */
  occasion?: string;
  season: Season;
  colour: LiturgicalColour;
  /** In the order in which they are proclaimed. */
  readings: Reading[];
};
