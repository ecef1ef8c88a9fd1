import * as v from 'valibot';

import { startTestApp } from '../../test/app';
import { ROW_SCHEMAS } from '../domain/backup/rows';
import { bookById } from '../domain/scripture/books';
import { BIBLE_PARTS } from '../domain/search/bible-parts';
import { triviaApi } from './trivia';

const { drawQuiz, questions, markQuestionSeen, saveAttempt, attempts } = triviaApi.endpoints;

test.each(BIBLE_PARTS)(
  'a quiz on $title keeps to it, and a backup accepts its score',
  async (part) => {
    const { call } = await startTestApp();
    const quiz = await call(drawQuiz, { part: part.id, level: null });
    const asked = await call(questions, quiz.questionIds);
    expect(asked.filter(({ bookId }) => part.holds(bookById(bookId)))).toHaveLength(10);
    await call(saveAttempt, { ...quiz, score: 7 });
    const [attempt] = await call(attempts);
    expect(v.parse(ROW_SCHEMAS.triviaAttempt, attempt)).toMatchObject({
      score: 7,
      day: '2027-01-14',
    });
  },
);

test('an answered question waits until the others have been asked', async () => {
  const { call } = await startTestApp();
  const asked = new Set();
  for (let round = 0; round < 5; round++) {
    for (const id of (await call(drawQuiz, { part: 'gospels', level: 1 })).questionIds) {
      asked.add(id);
      await call(markQuestionSeen, id);
    }
  }
  expect(asked.size).toBe(50);
});

test('finishing ten times saves one attempt', async () => {
  const { call } = await startTestApp();
  await Promise.all(
    Array.from({ length: 10 }, () => call(saveAttempt, { id: 'a', part: 'all', score: 4 })),
  );
  expect(await call(attempts)).toMatchObject([{ score: 4, section: null }]);
});
