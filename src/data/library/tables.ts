export const DICTIONARY_TOPICS = [
  'doctrine',
  'sacraments',
  'liturgy',
  'vestments-and-vessels',
  'scripture',
  'morals',
  'prayer',
  'canon-law',
  'church-offices',
  'religious-orders',
  'councils',
  'eastern-churches',
  'art-and-architecture',
  'latin-phrases',
] as const;

export type DictionaryTopic = (typeof DICTIONARY_TOPICS)[number];

export const SAINT_TITLES = ['Saint', 'Saints', 'Blessed', 'Blesseds'] as const;

export type SaintTitle = (typeof SAINT_TITLES)[number];

export interface SaintRow {
  /** The saint's place in alphabetical order, from 1. It changes between builds; `id` does not. */
  position: number;
  id: string;
  name: string;
  foldedName: string;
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

export interface DictionaryTermRow {
  /** The term's place in alphabetical order, from 1. It changes between builds; `id` does not. */
  position: number;
  id: string;
  term: string;
  foldedTerm: string;
  topic: DictionaryTopic;
  /** A JSON array of strings. */
  aliases: string;
  definition: string;
  /** A JSON array of term ids. */
  seeAlso: string;
}

export interface TriviaQuestionRow {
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
  /** `celebrationId` is romcal's. */
  saintCelebrations: { celebrationId: string; saintId: string };
  saintSearch: { rowid: number; name: string; aliases: string; patronage: string };
  dictionaryTerms: DictionaryTermRow;
  dictionarySearch: { rowid: number; term: string; aliases: string; definition: string };
  triviaQuestions: TriviaQuestionRow;
}
