import type { VerseAddress, VerseKey } from './verse-key';

/** A verse of the Douay-Rheims, under the Douay's own numbers. */
export interface Verse extends VerseAddress {
  key: VerseKey;
  text: string;
}

export interface Passage {
  /** The citation as it was asked for. */
  citation: string;
  /** Whole verses, each once, in the cited order. */
  verses: Verse[];
  /** Modern citations of what does not exist; the whole text if it is no citation. */
  unavailable: string[];
  /** Only where the Douay's name or numbers differ. */
  douayCitation: string | null;
  /** The Vulgate has another recension here, so these verses are the nearest equivalent. */
  approximate: boolean;
}
