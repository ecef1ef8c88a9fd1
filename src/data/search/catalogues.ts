import type { EntryHit } from '../../domain/search/results';
import type { ContentTables } from '../content-db';

/** `title`, `detail` and `text` are SQL over the table, which is called `entry`. */
export interface Catalogue {
  kind: EntryHit['kind'];
  table: keyof ContentTables;
  index: keyof ContentTables;
  /** Columns of the table and the index alike: an entry's own name, and the list of its others. */
  names: [string] | [string, string];
  /** A list, in the table and the index alike, of what it is prayed for. The chief need is first. */
  needs?: string;
  /** Names that begin with the words come before those that only hold them, as on a printed page. */
  alphabetical?: boolean;
  /** SQL that is greater for the better-known entries. */
  prominent?: string;
  title: string;
  detail: string;
  text: string;
}

export const CATALOGUES: Record<'saints' | 'dictionary' | 'devotions', Catalogue[]> = {
  saints: [
    {
      kind: 'saint',
      table: 'saints',
      index: 'saintSearch',
      names: ['name', 'aliases'],
      needs: 'patronage',
      prominent: `json_array_length(entry.patronage)
        + 3 * (entry.id IN (SELECT saintId FROM saintCelebrations))
        + 3 * (entry.id IN (SELECT saintId FROM novenas WHERE saintId NOTNULL))`,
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
      alphabetical: true,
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
      needs: 'needs',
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
