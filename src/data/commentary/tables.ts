import type { Note } from '../../domain/commentary/note';

/** Each book has its own run of ids, so that a search can keep to some books by id alone. */
export const firstNoteId = (bookId: number) => bookId * 10_000;

export interface CommentaryTables {
  /** Ids change between builds, so nothing may keep one. */
  commentary: Note;
  bookIntroductions: { bookId: number; text: string };
  /** By the reader's chapters, so the Psalms have their modern numbers. */
  chapterSummaries: { bookId: number; chapter: number; text: string };
}
