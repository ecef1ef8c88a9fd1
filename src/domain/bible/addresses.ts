import { Refusal } from '../refusal';
import { bookById, bookBySlug, BOOKS } from '../scripture/books';
import { chapterRange, type ChapterAddress } from '../scripture/chapters';
import { douayVerses } from '../scripture/douay-verses';
import { splitVerseKey, type VerseKey } from '../scripture/verse-key';

/** From the parts of a link, which may be anything. */
export function findChapter(slug: string, number: string): ChapterAddress | null {
  const book = bookBySlug(slug);
  const chapter = /^\d{1,3}$/.test(number) ? Number(number) : 0;
  return book && chapter >= 1 && chapter <= book.chapterCount ? { bookId: book.id, chapter } : null;
}

export function isVerse(key: number): boolean {
  const { bookId, chapter } = splitVerseKey(key);
  return bookId >= 1 && bookId <= BOOKS.length && douayVerses(bookId, chapter).includes(key);
}

export function requireVerse(key: number): void {
  if (!isVerse(key)) throw new Refusal('The Bible has no such verse.');
}

/** Runs on into the next book. Null after the Apocalypse. */
export function nextChapter({ bookId, chapter }: ChapterAddress): ChapterAddress | null {
  if (chapter < bookById(bookId).chapterCount) return { bookId, chapter: chapter + 1 };
  return bookId < BOOKS.length ? { bookId: bookId + 1, chapter: 1 } : null;
}

export function previousChapter({ bookId, chapter }: ChapterAddress): ChapterAddress | null {
  if (chapter > 1) return { bookId, chapter: chapter - 1 };
  return bookId > 1 ? { bookId: bookId - 1, chapter: bookById(bookId - 1).chapterCount } : null;
}

/** Where reading goes on once a chapter is finished. After the last, it begins again. */
export function placeAfter(address: ChapterAddress): VerseKey {
  const { bookId, chapter } = nextChapter(address) ?? { bookId: 1, chapter: 1 };
  return chapterRange(bookId, chapter).first;
}
