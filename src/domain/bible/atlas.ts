import { formatCount, plural } from '../plural';
import type { Book } from '../scripture/books';

/** How many distinct chapters have been read, by book id. An unopened book has no entry. */
export type ChaptersByBook = Record<number, number>;

export function tally(books: readonly Book[], counts: ChaptersByBook) {
  const readIn = (book: Book) => Math.min(counts[book.id] ?? 0, book.chapterCount);
  const read = books.reduce((sum, book) => sum + readIn(book), 0);
  const total = books.reduce((sum, book) => sum + book.chapterCount, 0);
  return {
    read,
    fraction: read / total,
    booksComplete: books.filter((book) => readIn(book) === book.chapterCount).length,
    /** "205 of 1,334 chapters" */
    inWords: `${formatCount(read)} of ${plural(total, 'chapter')}`,
  };
}
