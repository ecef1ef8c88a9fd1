import { sql } from 'kysely';

import { exactMatch, looseMatch, withSparingPrefix } from '../../domain/search/expressions';
import type { Wanted } from '../../domain/search/query';
import type { Closeness, EntryHit, GroupResults, Slice } from '../../domain/search/results';
import type { ContentDb } from '../content-db';
import { CATALOGUES, type Catalogue } from './catalogues';

/** As in "patron saint of lost things" and "a prayer for my marriage". The indexes may lack them. */
const FILLER = {
  saints: /^(blessed|bl|pope|saints|patron|patroness|of|for|the)$/,
  dictionary: /^$/,
  devotions: /^(a|an|the|my|for|to|of|in|prayers?)$/,
};

function withoutFiller(wanted: readonly Wanted[], filler: RegExp): readonly Wanted[] {
  const telling = wanted.filter(({ forms }) => !forms.some((form) => filler.test(form)));
  return telling.length > 0 ? telling : wanted;
}

/** Forms hold only letters, digits and spaces. Any punctuation may stand between their words. */
const likePattern = (wanted: readonly Wanted[]) =>
  wanted
    .map(({ forms }) => forms[0])
    .join(' ')
    .replaceAll(' ', '_%');

/** SQL that tells whether the words are a whole name, up to any comma, or begin one. FTS5 cannot. */
function wholeMatches({ names: [name, aliases], alphabetical }: Catalogue, words: string) {
  const own = sql.ref(`entry.${name}`);
  const asAlias = aliases
    ? sql`EXISTS (SELECT 1 FROM json_each(${sql.ref(`entry.${aliases}`)}) WHERE value LIKE ${words})`
    : 0;
  return sql`
    CASE WHEN ${own} LIKE ${words} THEN 3 WHEN ${asAlias} THEN 2
      ELSE ${own} LIKE ${`${words},%`} END AS whole,
    ${alphabetical ? sql`${own} LIKE ${`${words}%`}` : 0} AS opens`;
}

/** A name may be found from its first letter, but the rest of an entry only from a longer start. */
function matchesIn(catalogue: Catalogue, typedWords: readonly Wanted[], wanted: readonly Wanted[]) {
  const { names, needs } = catalogue;
  const index = sql.table(catalogue.index);
  const [exact, loose] = [exactMatch(wanted), looseMatch(wanted)];
  const within = (columns: string[], match: string) => `{${columns.join(' ')}}: (${match})`;
  const has = (match: string) => sql`(entry.position IN (SELECT rowid FROM ${index}(${match})))`;
  const anywhere = `(${within(names, loose)}) OR (${looseMatch(wanted.map(withSparingPrefix))})`;
  const chiefNeed = sql.raw(needs ? `coalesce(entry.${needs} ->> 0, '')` : "''");
  return sql`
    SELECT ${catalogue.kind} AS kind, entry.id, ${sql.raw(catalogue.title)} AS title,
      ${sql.raw(catalogue.detail)} AS detail, coalesce(${sql.raw(catalogue.text)}, '') AS text,
      ${wholeMatches(catalogue, likePattern(typedWords))},
      ${has(within(names, exact))} AS named, ${has(within(names, loose))} AS begun,
      ${has(within([names[0]], loose))} AS ownName, ${has(exact)} AS exact,
      ${needs ? has(within([needs], exact)) : 0} AS needed,
      ${chiefNeed} LIKE ${`${likePattern(wanted)}%`} AS chief,
      ${sql.raw(catalogue.prominent ?? '0')} AS prominent, found.rank AS score
    FROM ${index}(${anywhere}) AS found
    JOIN ${sql.table(catalogue.table)} AS entry ON entry.position = found.rowid`;
}

export async function searchEntries(
  content: ContentDb,
  group: keyof typeof CATALOGUES,
  typedWords: readonly Wanted[],
  { offset, limit }: Slice,
): Promise<GroupResults> {
  const wanted = withoutFiller(typedWords, FILLER[group]);
  const matches = CATALOGUES[group].map((catalogue) => matchesIn(catalogue, typedWords, wanted));
  // Of two names that hold the words, the shorter is the closer: "Grace", then "Actual grace".
  const { rows } = await sql<EntryHit & { closeness: Closeness; total: number }>`
    WITH matches AS MATERIALIZED (${sql.join(matches, sql` UNION ALL `)})
    SELECT kind, id, title, detail, text, (SELECT count(*) FROM matches) AS total,
      CASE WHEN whole AND named THEN 'name' WHEN named AND ownName THEN 'inName'
        WHEN named OR needed THEN 'listed' ELSE 'anywhere' END AS closeness
    FROM matches
    ORDER BY whole * named DESC, opens DESC, named DESC, ownName DESC, begun DESC, exact DESC,
      chief DESC, needed DESC, prominent DESC, iif(begun, length(title), score), kind, id
    LIMIT ${Math.max(limit, 1)} OFFSET ${offset}`.execute(content);
  return {
    group,
    total: rows[0]?.total ?? 0,
    hits: rows.slice(0, limit).map(({ closeness, total, ...hit }) => hit),
    wanted,
    closeness: rows[0]?.closeness ?? 'anywhere',
  };
}
