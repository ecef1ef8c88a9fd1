import { sql } from 'kysely';

import { looseMatch, matchTiers } from '../../domain/search/expressions';
import type { Wanted } from '../../domain/search/query';
import type { Slice } from '../../domain/search/results';
import type { ContentDb } from '../content-db';

/** Ranking reads every match, and means little among this many. They come in the Bible's order. */
const MOST_RANKED = 2000;

interface Scope {
  index: 'verseSearch' | 'commentarySearch';
  /** Row ids, the second excluded. */
  from: number;
  to: number;
}

/** Counts the matches in one of the two large indexes, and gives the row ids of a slice. */
export async function findRows(
  content: ContentDb,
  { index, from, to }: Scope,
  wanted: readonly Wanted[],
  { offset, limit }: Slice,
): Promise<{ total: number; ids: number[]; hasPhrase: boolean }> {
  // FTS5 ignores a bound on rowid that is not an integer, and drivers may bind numbers as reals.
  const matching = (match: string) => sql`
    FROM ${sql.table(index)}(${match})
    WHERE rowid >= CAST(${from} AS INTEGER) AND rowid < CAST(${to} AS INTEGER)`;
  async function count(match: string): Promise<number> {
    const query = sql<{ total: number }>`SELECT count(*) AS total ${matching(match)}`;
    return (await query.execute(content)).rows[0]?.total ?? 0;
  }

  const total = await count(looseMatch(wanted));
  const tiers = matchTiers(wanted);
  const ids: number[] = [];
  let passed = 0;
  let hasPhrase = false;
  for (const tier of tiers) {
    if (ids.length === limit || passed === total) break;
    const size = tier === tiers.at(-1) ? total - passed : await count(tier);
    if (tier === tiers[0]) hasPhrase = size > 0;
    const skip = Math.max(0, offset - passed);
    passed += size;
    if (skip >= size) continue;
    const { rows } = await sql<{ id: number }>`
      SELECT rowid AS id ${matching(tier)}
      ORDER BY ${size <= MOST_RANKED ? sql`rank, rowid` : sql`rowid`}
      LIMIT ${limit - ids.length} OFFSET ${skip}`.execute(content);
    ids.push(...rows.map(({ id }) => id));
  }
  return { total, ids, hasPhrase };
}
