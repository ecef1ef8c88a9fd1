import { bookById } from '../scripture/books';
import { chapterRange, citeVerse, type ChapterAddress } from '../scripture/chapters';
import { pointAt } from '../scripture/citation-range';
import { douayVerses } from '../scripture/douay-verses';
import { formatDouayCitation } from '../scripture/format-citation';
import { splitVerseKey, type VerseKey } from '../scripture/verse-key';
import { APPROXIMATE_BOOKS } from '../scripture/verse-rules';

/** Modern numbers only come near the Vulgate's form of four books, so these keep their own. */
export const keepsDouayNumbers = (bookId: number) =>
  APPROXIMATE_BOOKS.includes(bookById(bookId).slug);

export const inTheDouay = (name: string) => `${name} in the Douay-Rheims`;

/** "Jonah 2", "Psalm 23", "Jude" */
export function chapterTitle(
  { bookId, chapter }: ChapterAddress,
  naming: 'name' | 'douayName' = 'name',
): string {
  const book = bookById(bookId);
  if (book.slug === 'psalms') return `Psalm ${chapter}`;
  return book.chapterCount === 1 ? book[naming] : `${book[naming]} ${chapter}`;
}

function douayPsalm({ bookId, chapter }: ChapterAddress): string {
  const { first, last } = chapterRange(bookId, chapter);
  const [from, to] = [splitVerseKey(first), splitVerseKey(last)];
  const whole =
    douayVerses(bookId, from.chapter)[0] === first &&
    douayVerses(bookId, to.chapter).at(-1) === last;
  const point = (end: typeof from) => pointAt(end.chapter, whole ? null : end.verse);
  return formatDouayCitation([{ bookId, from: point(from), to: point(to) }]);
}

/** "Jonas 2", "Psalm 9:22-39"; null where the Douay calls the chapter the same. */
export function douayChapterTitle(address: ChapterAddress): string | null {
  const isPsalm = bookById(address.bookId).slug === 'psalms';
  const title = isPsalm ? douayPsalm(address) : chapterTitle(address, 'douayName');
  return title === chapterTitle(address) ? null : title;
}

/** `title` has the number that stands beside the verse, and `elsewhere` the other, if it differs. */
export function nameVerse(key: VerseKey): { title: string; elsewhere: string | null } {
  const { bookId, chapter, verse } = splitVerseKey(key);
  const point = pointAt(chapter, verse);
  const douay = formatDouayCitation([{ bookId, from: point, to: point }]);
  const modern = citeVerse(key);
  if (douay === modern) return { title: modern, elsewhere: null };
  return keepsDouayNumbers(bookId)
    ? { title: douay, elsewhere: `Nearest to ${modern} in modern Bibles` }
    : { title: modern, elsewhere: inTheDouay(douay) };
}
