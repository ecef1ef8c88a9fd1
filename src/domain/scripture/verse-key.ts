/** `bookId * 1e6 + chapter * 1e3 + verse`, always in Douay numbering. Keys sort in Bible order. */
export type VerseKey = number;

/** Both ends are included. */
export interface VerseRange {
  first: VerseKey;
  last: VerseKey;
}

export interface VerseAddress {
  bookId: number;
  chapter: number;
  verse: number;
}

export const verseKey = (bookId: number, chapter: number, verse: number): VerseKey =>
  bookId * 1e6 + chapter * 1e3 + verse;

export const splitVerseKey = (key: VerseKey): VerseAddress => ({
  bookId: Math.floor(key / 1e6),
  chapter: Math.floor(key / 1e3) % 1e3,
  verse: key % 1e3,
});
