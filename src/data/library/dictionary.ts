import type { Day } from '../../domain/day';
import { placeOfDay, type Term } from '../../domain/library/dictionary';
import { byLetter, type IndexSection } from '../../domain/library/sections';
import type { ContentDb } from '../content-db';

/** More of a definition than the widest line shows. */
const OPENING_LENGTH = 120;

const entries = (content: ContentDb) =>
  content
    .selectFrom('dictionaryTerms')
    .select(({ fn, lit }) => [
      'id',
      'term as title',
      fn<string>('substr', ['definition', lit(1), lit(OPENING_LENGTH)]).as('detail'),
    ]);

export const listTerms = async (content: ContentDb): Promise<IndexSection[]> =>
  byLetter(await entries(content).orderBy('position').execute());

export async function readTerm(content: ContentDb, id: string): Promise<Term | null> {
  const row = await content
    .selectFrom('dictionaryTerms')
    .select(['id', 'term', 'topic', 'aliases', 'definition', 'seeAlso'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  const links = JSON.parse(row.seeAlso) as string[];
  const linked = await entries(content).where('id', 'in', links).execute();
  return {
    ...row,
    aliases: JSON.parse(row.aliases) as string[],
    seeAlso: linked.sort((a, b) => links.indexOf(a.id) - links.indexOf(b.id)),
  };
}

export async function readTermOfDay(content: ContentDb, day: Day) {
  const terms = content.selectFrom('dictionaryTerms');
  const last = await terms
    .select('position')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last) return null;
  return terms
    .select(['id', 'term', 'definition'])
    .where('position', '=', placeOfDay(day, last.position))
    .executeTakeFirstOrThrow();
}
