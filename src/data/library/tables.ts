import type { DictionaryTopic } from '../../domain/library/dictionary';
import type { SaintTitle } from '../../domain/library/saint';

interface SaintRow {
  /** The saint's place in alphabetical order, from 1. It changes between builds; `id` does not. */
  position: number;
  id: string;
  name: string;
  title: SaintTitle | null;
  feastMonth: number;
  feastDay: number;
  role: string;
  years: string | null;
  place: string | null;
  /** A JSON array of strings. */
  patronage: string;
  /** A JSON array of strings. */
  aliases: string;
  bio: string;
  prayer: string;
}

interface DictionaryTermRow {
  /** The term's place in alphabetical order, from 1. It changes between builds; `id` does not. */
  position: number;
  id: string;
  term: string;
  topic: DictionaryTopic;
  /** A JSON array of strings. */
  aliases: string;
  definition: string;
  /** A JSON array of term ids. */
  seeAlso: string;
}

interface TriviaQuestionRow {
  id: string;
  /** From 1, the easiest, to 3. */
  level: number;
  bookId: number;
  prompt: string;
  /** A JSON array of four strings. */
  options: string;
  answerIndex: number;
  ref: string;
}

/**
 * The search tables are contentless FTS5 indexes of `foldText` text. Their columns can be matched
 * but not read: join `rowid` to `position`.
 */
export interface LibraryTables {
  saints: SaintRow;
  /** `celebrationId` is that of a liturgical day or of an optional memorial. */
  saintCelebrations: { celebrationId: string; saintId: string };
  saintSearch: { rowid: number; name: string; aliases: string; patronage: string };
  dictionaryTerms: DictionaryTermRow;
  dictionarySearch: { rowid: number; term: string; aliases: string; definition: string };
  triviaQuestions: TriviaQuestionRow;
}
