import { bookById } from './books';
import { LAST_VERSES } from './last-verses';
import { verseKey, type VerseKey } from './verse-key';

/** Each is the second half of a Hebrew psalm, and keeps its verse numbers. */
const FIRST_VERSE_OF_PSALM: Record<number, number> = { 115: 10, 147: 12 };

/** Every verse of one of the Douay's own chapters; none if there is no such chapter. */
export function douayVerses(bookId: number, chapter: number): VerseKey[] {
  const { slug } = bookById(bookId);
  const first = (slug === 'psalms' && FIRST_VERSE_OF_PSALM[chapter]) || 1;
  const last = LAST_VERSES[slug]?.[chapter - 1] ?? 0;
  return Array.from({ length: last - first + 1 }, (_, index) =>
    verseKey(bookId, chapter, first + index),
  );
}

export const douayVersesOfBook = (bookId: number): VerseKey[] =>
  Array.from({ length: bookById(bookId).chapterCount }, (_, index) =>
    douayVerses(bookId, index + 1),
  ).flat();
