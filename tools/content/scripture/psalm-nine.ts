import type { Book } from '../../../src/domain/scripture/books';
import { readUsfm, versesOf } from './usfm';

const FIRST_MISSING_VERSE = 22;

/** Psalm 9:22-39 (today's Psalm 10), which the main source lacks, from Challoner's USFM. */
export function readRestOfPsalmNine(textsDir: string, psalter: Book) {
  return [...versesOf(readUsfm(textsDir, 'challoner', psalter), 9)]
    .filter(([verse]) => verse >= FIRST_MISSING_VERSE)
    .map(([verse, text]) => ({
      chapter: 9,
      verse,
      // Verse 30 has a typing error.
      text: text.replace(/\s+/g, ' ').replace('so catch the poor', 'to catch the poor'),
    }));
}
