import type { Note } from '../../domain/commentary/note';

export interface CommentaryTables {
  /** Ids rise through the Bible. They change between builds, so nothing may keep one. */
  commentary: Note;
  bookIntroductions: { bookId: number; text: string };
  /** By the reader's chapters, so the Psalms have their modern numbers. */
  chapterSummaries: { bookId: number; chapter: number; text: string };
}
