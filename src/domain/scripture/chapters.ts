import { bookById } from './books';
import { pointAt } from './citation-range';
import { douayVerses } from './douay-verses';
import { formatCitation } from './format-citation';
import { splitVerseKey, type VerseAddress, type VerseKey, type VerseRange } from './verse-key';
import { modernVerseCount, toDouay, toModern } from './verse-map';

// The reader's 1,334 chapters are the Douay's, except that the Psalms go by their modern numbers.

export interface ChapterAddress {
  bookId: number;
  chapter: number;
}

const isPsalter = (bookId: number) => bookById(bookId).slug === 'psalms';

function chapterVerses(bookId: number, chapter: number): VerseKey[] {
  if (!isPsalter(bookId)) return douayVerses(bookId, chapter);
  return Array.from({ length: modernVerseCount(bookId, chapter) }, (_, index) =>
    toDouay({ bookId, chapter, verse: index + 1 }),
  ).flat();
}

/** Throws unless `chapter` is from 1 to the book's `chapterCount`. */
export function chapterRange(bookId: number, chapter: number): VerseRange {
  const keys = chapterVerses(bookId, chapter);
  if (keys.length === 0)
    throw new RangeError(`${bookById(bookId).name} has no chapter ${chapter}.`);
  return { first: Math.min(...keys), last: Math.max(...keys) };
}

/** The modern verses that lie wholly in a Douay verse, or else those that it has a part of. */
function modernSpan(key: VerseKey): [VerseAddress, VerseAddress] {
  const touched = toModern(key);
  const whole = touched.filter((address) => toDouay(address).length === 1);
  const [first, ...others] = whole.length > 0 ? whole : touched;
  if (!first) throw new RangeError(`The Bible has no verse ${key}.`);
  return [first, others.at(-1) ?? first];
}

export function chapterOf(key: VerseKey): ChapterAddress {
  const { bookId, chapter } = splitVerseKey(key);
  return { bookId, chapter: isPsalter(bookId) ? modernSpan(key)[0].chapter : chapter };
}

/** The modern citation of a Douay verse: Psalm 22:1 is "Psalm 23:1". */
export function citeVerse(key: VerseKey): string {
  const [first, last] = modernSpan(key);
  const from = pointAt(first.chapter, first.verse);
  return formatCitation([{ bookId: first.bookId, from, to: pointAt(last.chapter, last.verse) }]);
}
