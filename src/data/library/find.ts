import { foundSaintEntry } from '../../domain/library/saint-index';
import type { IndexMatches } from '../../domain/library/sections';
import { parseQuery } from '../../domain/search/query';
import type { ContentDb } from '../content-db';
import { searchEntries } from '../search/entries';
import { readSummaries } from './saints';

const CLOSEST = { offset: 0, limit: 200 };

function search(content: ContentDb, group: 'saints' | 'dictionary', typed: string) {
  const { wanted } = parseQuery(typed, []);
  return wanted.length > 0 ? searchEntries(content, group, wanted, CLOSEST) : null;
}

/** By name, other spellings and patronage. Null if no word was typed. */
export async function findSaints(content: ContentDb, typed: string): Promise<IndexMatches | null> {
  const found = await search(content, 'saints', typed);
  if (!found) return null;
  const { hits, wanted, total } = found;
  const ids = hits.map(({ id }) => id);
  const saints = await readSummaries(content, ids);
  return { total, entries: saints.map((saint) => foundSaintEntry(saint, wanted)) };
}

/** By headword, other names and definition. Null if no word was typed. */
export async function findTerms(content: ContentDb, typed: string): Promise<IndexMatches | null> {
  const found = await search(content, 'dictionary', typed);
  if (!found) return null;
  const entries = found.hits.map(({ id, title, text }) => ({ id, title, detail: text }));
  return { total: found.total, entries };
}
