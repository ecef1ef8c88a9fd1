import { GREEK_BOOKS } from './greek-books';
import { HEBREW_BOOKS } from './hebrew-books';
import { NEW_TESTAMENT } from './new-testament';
import { PSALMS } from './psalms';
import { SIRACH } from './sirach';

/**
 * Where modern numbering (the New American Bible's) leaves the Douay's, by book.
 *
 * - `3:19-24=4:1-6`: modern on the left, Douay on the right. Spans of one length pair off verse
 *   by verse; otherwise each verse on the left is all of those on the right.
 * - `8:7>`: this modern verse ends in the next Douay verse. `8:7<`: it starts in the one before.
 * - `63:19|b`: this verse passes into the second of its Douay verses at part b.
 * - Modern verse 0 is what only the Douay numbers, such as a heading. It comes with its chapter.
 *
 * A Douay verse that is on the right of no rule keeps its number.
 */
export const VERSE_RULES: Record<string, string> = {
  ...HEBREW_BOOKS,
  ...GREEK_BOOKS,
  ...NEW_TESTAMENT,
  psalms: PSALMS,
  sirach: SIRACH,
};

/** The Vulgate has another recension of these, so their rules give the nearest verses. */
export const APPROXIMATE_BOOKS = ['tobit', 'judith', 'esther', 'sirach'];
