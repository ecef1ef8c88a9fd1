import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIRST_MISSING_VERSE = 22;

/** Psalm 9:22-39 (today's Psalm 10), which the main source lacks, from Challoner's USFM. */
export function readRestOfPsalmNine(textsDir: string) {
  const psalter = readFileSync(join(textsDir, 'challoner', 'PSA.sfm'), 'utf8');
  const psalm = psalter.split('\\c ').find((chapter) => /^9\s/.test(chapter)) ?? '';
  return psalm
    .split('\\v ')
    .slice(1)
    .map((usfm) => ({
      chapter: 9,
      verse: parseInt(usfm, 10),
      text: usfm
        .replace(/^\d+|\\vp .*?\\vp\*|\\p\b/g, '')
        .replace(/\s+/g, ' ')
        .replace('so catch the poor', 'to catch the poor') // A typing error in verse 30.
        .trim(),
    }))
    .filter(({ verse }) => verse >= FIRST_MISSING_VERSE);
}
