import { newId } from '../../domain/id';
import type { Stamp } from '../../domain/moment';
import { Refusal } from '../../domain/refusal';
import { booksOfPart } from '../../domain/search/bible-parts';
import { drawQuestions } from '../../domain/trivia/draw';
import { QUIZ_LENGTH, type Question, type Quiz } from '../../domain/trivia/quiz';
import type { ContentDb } from '../content-db';
import type { UserDb, UserTables } from '../user-db';

export type Attempt = UserTables['triviaAttempt'];

export async function drawQuiz(
  content: ContentDb,
  user: UserDb,
  { part, level }: { part: string; level: number | null },
): Promise<Quiz> {
  const { first, last } = booksOfPart(part);
  const candidates = await content
    .selectFrom('triviaQuestions')
    .select(['id', 'level'])
    .where((question) => question.between('bookId', first, last))
    .execute();
  if (candidates.length < QUIZ_LENGTH) {
    throw new Refusal('That part of the Bible has too few questions. Choose another.');
  }
  const seen = await user.selectFrom('triviaSeen').select('questionId').orderBy('seenAt').execute();
  const seenIds = seen.map(({ questionId }) => questionId);
  const questionIds = drawQuestions(candidates, { level, seenIds }, Math.random);
  return { id: newId(), part, questionIds, answers: [], step: 0 };
}

/** In the order of `ids`. Null unless they all exist. */
export async function readQuestions(content: ContentDb, ids: string[]): Promise<Question[] | null> {
  const rows = await content
    .selectFrom('triviaQuestions')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  if (rows.length < ids.length) return null;
  return rows
    .map((row) => ({ ...row, options: JSON.parse(row.options) as string[] }))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function markSeen(user: UserDb, questionId: string, { at }: Stamp) {
  await user.replaceInto('triviaSeen').values({ questionId, seenAt: at }).execute();
}

export async function saveAttempt(
  user: UserDb,
  { id, part, score }: { id: string; part: string; score: number },
  { at, day }: Stamp,
) {
  await user
    .insertInto('triviaAttempt')
    .values({ id, at, day, score, section: part === 'all' ? null : part })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Newest first. */
export const listAttempts = (user: UserDb): Promise<Attempt[]> =>
  user.selectFrom('triviaAttempt').selectAll().orderBy('at', 'desc').execute();
