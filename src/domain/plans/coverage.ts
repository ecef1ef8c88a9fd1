import { chapterOf, chapterRange, type ChapterAddress } from '../scripture/chapters';
import { parseCitation } from '../scripture/citation';
import { douayVersesOfBook } from '../scripture/douay-verses';
import { resolveCitation } from '../scripture/resolve-citation';
import type { VerseKey } from '../scripture/verse-key';
import type { PlanDay } from './plan';

const rangesOf = (citations: readonly string[]) =>
  citations.flatMap((citation) => parseCitation(citation) ?? []);

export const versesCited = (citations: readonly string[]): VerseKey[] =>
  resolveCitation(rangesOf(citations)).keys;

export const getCitationsOfDays = (planDays: readonly PlanDay[], dayNumbers: readonly number[]) =>
  dayNumbers.flatMap((dayNumber) => planDays[dayNumber - 1]?.citations ?? []);

/** Whether `citations` include at least one verse of any of `chapters`. */
export function citesAnyChapter(citations: readonly string[], chapters: readonly ChapterAddress[]) {
  const verseKeys = versesCited(citations);
  return chapters.some(({ bookId, chapter }) => {
    const { first, last } = chapterRange(bookId, chapter);
    return verseKeys.some((key) => key >= first && key <= last);
  });
}

/** The reader's chapters that `citations` touch and, together with `earlier`, wholly cover. */
export function chaptersCompleted(
  citations: readonly string[],
  earlier: readonly string[],
): ChapterAddress[] {
  const touched = versesCited(citations).map(chapterOf);
  const chapters = new Map(touched.map((each) => [`${each.bookId}:${each.chapter}`, each]));

  // Late in a long plan `earlier` is most of the Bible, and only these books matter.
  const books = new Set(touched.map(({ bookId }) => bookId));
  const ranges = rangesOf([...citations, ...earlier]).filter(({ bookId }) => books.has(bookId));
  const read = new Set(resolveCitation(ranges).keys);

  return [...chapters.values()].filter(({ bookId, chapter }) => {
    const { first, last } = chapterRange(bookId, chapter);
    return douayVersesOfBook(bookId).every((key) => key < first || key > last || read.has(key));
  });
}
