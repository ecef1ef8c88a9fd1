import type { ContentDb } from '../../../src/data/content-db';
import { listTerms, readTerm } from '../../../src/data/library/dictionary';

export async function list(content: ContentDb): Promise<object[]> {
  const index = (await listTerms(content)).flatMap(({ entries }) => entries);
  const terms = await Promise.all(index.map(({ id }) => readTerm(content, id)));
  return terms.map((term) => ({ ...term, seeAlso: term?.seeAlso.map(({ id }) => id) }));
}
