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
  return Array.from({ length: modernVerseCount(bookId, chapter) + 1 }, (_, verse) =>
    toDouay({ bookId, chapter, verse }),
  ).flat();
}

/** Throws unless `chapter` is from 1 to the book's `chapterCount`. */
export function chapterRange(bookId: number, chapter: number): VerseRange {
  const keys = chapterVerses(bookId, chapter);
  if (keys.length === 0)
    throw new RangeError(`${bookById(bookId).name} has no chapter ${chapter}.`);
  return { first: Math.min(...keys), last: Math.max(...keys) };
}

/** The first and last of the consecutive modern verses that answer to a Douay verse. */
function modernSpan(key: VerseKey): [VerseAddress, VerseAddress] {
  const touched = toModern(key);
  const whole = touched.filter((address) => toDouay(address).length === 1);
  const [first, ...others] = whole.length > 0 ? whole : touched;
  if (!first) throw new RangeError(`The Bible has no verse ${key}.`);
  const following = others.filter(
    ({ chapter, verse }, index) => chapter === first.chapter && verse === first.verse + index + 1,
  );
  return [first, following.at(-1) ?? first];
}

export function chapterOf(key: VerseKey): ChapterAddress {
  const { bookId, chapter } = splitVerseKey(key);
  return { bookId, chapter: isPsalter(bookId) ? modernSpan(key)[0].chapter : chapter };
}

/** The modern citation of a Douay verse: 22:1 is "Psalm 23:1". A heading cites its chapter. */
export function citeVerse(key: VerseKey): string {
  const [{ bookId, chapter, verse }, last] = modernSpan(key);
  const from = pointAt(chapter, verse || null);
  return formatCitation([{ bookId, from, to: pointAt(chapter, last.verse || null) }]);
}
