import type { ContentDb } from '../../../src/data/content-db';
import { jsonList } from '../json-list';

export async function list(content: ContentDb): Promise<object[]> {
  const terms = await content
    .selectFrom('dictionaryTerms')
    .select(['id', 'term', 'topic', 'aliases', 'definition', 'seeAlso'])
    .orderBy('position')
    .execute();
  return terms.map((term) => ({
    ...term,
    aliases: jsonList(term.aliases),
    seeAlso: jsonList(term.seeAlso),
  }));
}
