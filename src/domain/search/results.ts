import type { VerseKey } from '../scripture/verse-key';
import type { Jump } from './jump';
import type { Wanted } from './query';

export const SEARCH_GROUPS = ['bible', 'commentary', 'saints', 'dictionary', 'devotions'] as const;

export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export interface SearchRequest {
  typed: string;
  /** One group is paged. "all" gives the first few of each. */
  group: SearchGroup | 'all';
  /** The id of one of `BIBLE_PARTS`. It narrows the Bible and the commentaries. */
  part: string;
}

interface Found {
  id: string;
  title: string;
  /** A note's author and work, a saint's role, the Douay's own citation. */
  detail: string | null;
  text: string;
}

export type TextHit = Found & { kind: 'verse' | 'commentary'; key: VerseKey };

export type EntryHit = Found & { kind: 'saint' | 'dictionary' | 'novena' | 'chaplet' | 'prayer' };

export type Hit = TextHit | EntryHit;

/**
 * How a group's best hit holds the words, the closest first: as its whole name, within its name,
 * side by side in a verse, among its other names or its needs, or only somewhere.
 */
export const CLOSENESS = ['name', 'inName', 'phrase', 'listed', 'anywhere'] as const;

export type Closeness = (typeof CLOSENESS)[number];

export interface GroupResults {
  group: SearchGroup;
  total: number;
  hits: Hit[];
  /** What to highlight. */
  wanted: readonly Wanted[];
  closeness: Closeness;
}

export interface SearchResults {
  request: SearchRequest;
  jump: Jump | null;
  douayNames: string[];
  /** Those that have results, the likeliest first. */
  groups: GroupResults[];
}

export interface Slice {
  offset: number;
  limit: number;
}
