import type { Note } from '../../../src/domain/commentary/note';
import type { Book } from '../../../src/domain/scripture/books';
import type { VerseKey } from '../../../src/domain/scripture/verse-key';

export type NewNote = Omit<Note, 'id'>;

/** What each commentary's reader is given, a book at a time. */
export interface Source {
  textsDir: string;
  book: Book;
  /** Our own Bible. */
  verses: ReadonlyMap<VerseKey, string>;
  /** Told of each note that does not stand under the number that its edition gives it. */
  moved(from: string, to: VerseKey): void;
  /** Told of each piece of text for which there is no place. */
  unplaced(what: string): void;
}
