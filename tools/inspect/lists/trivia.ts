import type { ContentDb } from '../../../src/data/content-db';
import { jsonList } from '../json-list';

export async function list(content: ContentDb): Promise<object[]> {
  const questions = await content
    .selectFrom('triviaQuestions')
    .selectAll()
    .orderBy('bookId')
    .orderBy('id')
    .execute();
  return questions.map((question) => ({ ...question, options: jsonList(question.options) }));
}
