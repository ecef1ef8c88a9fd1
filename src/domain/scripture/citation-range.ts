export interface CitationPoint {
  /** Esther's lettered chapters have numbers of their own: see `chapterLabel`. */
  chapter: number;
  /** Null for the whole chapter. */
  verse: number | null;
  /** The letters of a part-verse ("bc" in 4bc), or none. */
  part: string;
}

/** In modern numbering, both ends included. Either both ends have a verse or neither has. */
export interface CitationRange {
  bookId: number;
  from: CitationPoint;
  to: CitationPoint;
}

/** At least one range, in the cited order. */
export type Citation = readonly CitationRange[];

export const pointAt = (chapter: number, verse: number | null = null, part = '') => ({
  chapter,
  verse,
  part,
});

// Esther's Greek additions are chapters A-F. Their numbers lie above any that can be typed.
const LETTERS = 'ABCDEF';
const CHAPTER_A = 2001;

export const isLettered = (chapter: number) => chapter >= CHAPTER_A;

export const chapterLabel = (chapter: number) => LETTERS[chapter - CHAPTER_A] ?? String(chapter);

export function chapterNumber(label: string): number {
  const letter = LETTERS.indexOf(label.toUpperCase());
  return letter < 0 ? Number(label) : CHAPTER_A + letter;
}
