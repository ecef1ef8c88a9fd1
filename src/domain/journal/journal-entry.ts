import type { Mood } from './mood';

/** Characters of text: some 35,000 words. */
export const LONGEST_ENTRY = 200_000;

/** Room for the longest entry, however heavily it is formatted. */
export const LONGEST_BODY_HTML = 25 * LONGEST_ENTRY;

export interface JournalDraft {
  bodyHtml: string;
  verseRef: string | null;
  mood: Mood | null;
}
