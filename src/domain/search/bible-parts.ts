import { BOOKS, SECTIONS, type Book } from '../scripture/books';

const isNew = ({ section }: Book) => section === 'gospels' || section === 'letters';

/** Each is a run of consecutive books. */
export const BIBLE_PARTS: readonly { id: string; title: string; holds(book: Book): boolean }[] = [
  { id: 'all', title: 'Whole Bible', holds: () => true },
  { id: 'old-testament', title: 'Old Testament', holds: (book) => !isNew(book) },
  { id: 'new-testament', title: 'New Testament', holds: isNew },
  { id: 'psalms', title: 'Psalms', holds: ({ slug }) => slug === 'psalms' },
  ...SECTIONS.map(({ id, title }) => ({ id, title, holds: (book: Book) => book.section === id })),
];

/** Ids come from addresses, so an unknown one is the whole Bible. */
export const biblePart = (id: unknown) =>
  BIBLE_PARTS.find((part) => part.id === id) ?? BIBLE_PARTS[0]!;

export function booksOfPart(id: string): { first: number; last: number } {
  const ids = BOOKS.filter(biblePart(id).holds).map((book) => book.id);
  return { first: Math.min(...ids), last: Math.max(...ids) };
}
