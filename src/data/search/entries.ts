import { sql } from 'kysely';

import { exactMatch, looseMatch, withSparingPrefix } from '../../domain/search/expressions';
import type { Wanted } from '../../domain/search/query';
import type { EntryHit, GroupResults, Slice } from '../../domain/search/results';
import type { ContentDb, ContentTables } from '../content-db';

/** `title`, `detail` and `text` are SQL over the table, which is called `entry`. */
interface Catalogue {
  kind: EntryHit['kind'];
  table: keyof ContentTables;
  index: keyof ContentTables;
  /** The index's columns that name an entry, its own name first. */
  names: [string, ...string[]];
  /** SQL that is true of the better-known entries. */
  prominent?: string;
  title: string;
  detail: string;
  text: string;
}

const CATALOGUES: Record<'saints' | 'dictionary' | 'devotions', Catalogue[]> = {
  saints: [
    {
      kind: 'saint',
      table: 'saints',
      index: 'saintSearch',
      names: ['name', 'aliases'],
      prominent: 'entry.id IN (SELECT saintId FROM saintCelebrations)',
      title: "concat_ws(' ', entry.title, entry.name)",
      detail: "concat_ws(' · ', entry.role, entry.years)",
      text: `concat_ws(' ',
        (SELECT 'Also called ' || group_concat(value, ', ') || '.' FROM json_each(entry.aliases)),
        (SELECT 'Patron of ' || group_concat(value, ', ') || '.' FROM json_each(entry.patronage)),
        entry.bio)`,
    },
  ],
  dictionary: [
    {
      kind: 'dictionary',
      table: 'dictionaryTerms',
      index: 'dictionarySearch',
      names: ['term', 'aliases'],
      title: 'entry.term',
      detail: "(SELECT group_concat(value, ', ') FROM json_each(entry.aliases))",
      text: 'entry.definition',
    },
  ],
  devotions: [
    {
      kind: 'novena',
      table: 'novenas',
      index: 'novenaSearch',
      names: ['title'],
      title: 'entry.title',
      detail: "'Novena'",
      text: "(SELECT 'For ' || group_concat(value, ', ') || '.' FROM json_each(entry.needs))",
    },
    {
      kind: 'chaplet',
      table: 'chaplets',
      index: 'chapletSearch',
      names: ['title'],
      title: 'entry.title',
      detail: "'Chaplet'",
      text: "entry.summary || '. ' || entry.about",
    },
    {
      kind: 'prayer',
      table: 'prayers',
      index: 'prayerSearch',
      names: ['title'],
      title: 'entry.title',
      detail: "'Prayer · ' || entry.summary",
      text: `(SELECT group_concat(value ->> 'text', ' ') FROM json_tree(entry.wording)
        WHERE iif(type = 'object', value ->> 'kind', NULL) NOT IN ('prayer', 'scripture'))`,
    },
  ],
};

/** As in "Pope John Paul" and "patron saint of lost things". The saints' index lacks them. */
const SAID_OF_SAINTS = [
  'blessed',
  'bl',
  'pope',
  'saints',
  'patron',
  'patroness',
  'of',
  'for',
  'the',
];

function saintWords(wanted: readonly Wanted[]): readonly Wanted[] {
  const telling = wanted.filter(
    ({ forms }) => !forms.some((form) => SAID_OF_SAINTS.includes(form)),
  );
  return telling.length > 0 ? telling : wanted;
}

/** A name may be found from its first letter, but the rest of an entry only from a longer start. */
function matchesIn(catalogue: Catalogue, wanted: readonly Wanted[]) {
  const index = sql.table(catalogue.index);
  const inName = (match: string) => `{${catalogue.names.join(' ')}}: (${match})`;
  const has = (match: string) => sql`(entry.position IN (SELECT rowid FROM ${index}(${match})))`;
  const begunInName = inName(looseMatch(wanted));
  const anywhere = `(${begunInName}) OR (${looseMatch(wanted.map(withSparingPrefix))})`;
  return sql`
    SELECT ${catalogue.kind} AS kind, entry.id, ${sql.raw(catalogue.title)} AS title,
      ${sql.raw(catalogue.detail)} AS detail, coalesce(${sql.raw(catalogue.text)}, '') AS text,
      ${has(inName(exactMatch(wanted)))} AS named, ${has(begunInName)} AS begun,
      ${has(exactMatch(wanted))} AS exact,
      ${has(`${catalogue.names[0]}: (${looseMatch(wanted)})`)} AS ownName,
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
  const wanted = group === 'saints' ? saintWords(typedWords) : typedWords;
  const matches = CATALOGUES[group].map((catalogue) => matchesIn(catalogue, wanted));
  // Of two names that hold the words, the shorter is the closer: "Grace", then "Actual grace".
  const { rows } = await sql<EntryHit & { named: number; total: number }>`
    WITH matches AS MATERIALIZED (${sql.join(matches, sql` UNION ALL `)})
    SELECT kind, id, title, detail, text, named, (SELECT count(*) FROM matches) AS total
    FROM matches
    ORDER BY named DESC, ownName DESC, begun DESC, exact DESC, prominent DESC,
      iif(begun, length(title), score), kind, id
    LIMIT ${Math.max(limit, 1)} OFFSET ${offset}`.execute(content);
  return {
    group,
    total: rows[0]?.total ?? 0,
    hits: rows.slice(0, limit).map(({ named, total, ...hit }) => hit),
    wanted,
    named: rows[0]?.named === 1,
  };
}
