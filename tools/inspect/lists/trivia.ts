import type { ContentDb } from '../../../src/data/content-db';
import { readQuestions } from '../../../src/data/library/trivia';

export async function list(content: ContentDb): Promise<object[]> {
  const rows = await content
    .selectFrom('triviaQuestions')
    .select('id')
    .orderBy('bookId')
    .orderBy('id')
    .execute();
  const ids = rows.map(({ id }) => id);
  return (await readQuestions(content, ids)) ?? [];
}
