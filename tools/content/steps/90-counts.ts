import type { ContentTables } from '../../../src/data/content-db';
import { BOOKS } from '../../../src/domain/scripture/books';
import { ContentError } from '../content-error';
import type { ContentStep } from '../step';

const PROMISED = [
  { folder: 'saints', table: 'saints', least: 450 },
  { folder: 'dictionary', table: 'dictionaryTerms', least: 2500 },
  { folder: 'trivia', table: 'triviaQuestions', least: 2100 },
  { folder: 'novenas', table: 'novenas', least: 108 },
] satisfies { folder: string; table: keyof ContentTables; least: number }[];

export const step: ContentStep = {
  name: 'Counts',
  async run({ content }) {
    const problems: string[] = [];
    for (const { folder, table, least } of PROMISED) {
      const { length } = await content.selectFrom(table).select('id').execute();
      if (length < least) problems.push(`content/${folder}: needs ${least} items, has ${length}`);
    }
    const asked = await content.selectFrom('triviaQuestions').select('bookId').distinct().execute();
    const unasked = BOOKS.filter(({ id }) => !asked.some(({ bookId }) => bookId === id));
    problems.push(...unasked.map(({ name }) => `content/trivia: no question cites ${name}`));
    if (problems.length > 0) throw new ContentError(problems.join('\n'));
  },
};
