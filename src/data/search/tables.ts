import type { NameRow } from '../../domain/search/query';

/** The two indexes are contentless FTS5 tables of `foldText` text. */
export interface SearchTables {
  /** `rowid` is the verse's key. */
  verseSearch: { rowid: number; text: string };
  /** `rowid` is the note's id. */
  commentarySearch: { rowid: number; text: string; author: string };
  bibleNames: NameRow;
}
