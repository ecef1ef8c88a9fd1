import { foundSaintEntry } from '../../domain/library/saint-index';
import type { IndexMatches } from '../../domain/library/sections';
import { searchTerms } from '../../domain/search/match';
import { parseQuery } from '../../domain/search/query';
import type { Hit } from '../../domain/search/results';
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

const wordsOf = (text: string) =>
  searchTerms(text)
    .flatMap(({ words }) => words)
    .join(' ');

/** The exact headword, then an exact alias, then headwords that begin so, as on a printed page. */
function distance({ title, detail: aliases }: Hit, words: string): number {
  const headword = wordsOf(title);
  if (headword === words) return 0;
  if (aliases?.split(', ').some((alias) => wordsOf(alias) === words)) return 1;
  return headword.startsWith(words) ? 2 : 3;
}

/** By headword, other names and definition. Null if no word was typed. */
export async function findTerms(content: ContentDb, typed: string): Promise<IndexMatches | null> {
  const found = await search(content, 'dictionary', typed);
  if (!found) return null;
  const words = wordsOf(typed);
  const entries = found.hits
    .map((hit) => ({ hit, distance: distance(hit, words) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ hit }) => ({ id: hit.id, title: hit.title, detail: hit.text }));
  return { total: found.total, entries };
}
