import * as fc from 'fast-check';

import { drawQuestions } from './draw';
import { parseQuiz, quizParams } from './quiz';

const QUIZ = {
  id: 'a_1',
  part: 'gospels',
  questionIds: [...'abcdefghij'],
  answers: [0, 3],
  step: 1,
};

test('a quiz comes back whole from its address', () => {
  expect(parseQuiz(quizParams(QUIZ))).toEqual(QUIZ);
  expect(parseQuiz({ ...quizParams(QUIZ), part: '<other>' }).part).toBe('all');
});

test.each([
  { id: '<a>' },
  { questions: 'a.b' },
  { questions: 'a.a.a.a.a.a.a.a.a.a' },
  { answers: '04' },
  { answers: '00000000000', step: '10' },
  { answers: '', step: '-1' },
  { step: '10' },
  { step: 'x' },
])('an address with %j is no quiz', (fault) => {
  expect(parseQuiz({ ...quizParams(QUIZ), ...fault })).toBeNull();
});

test('a draw is ten different questions, as many of them unseen as can be', async () => {
  const question = fc.record({ level: fc.integer({ min: 1, max: 3 }), seen: fc.boolean() });
  const lots = fc.iterator(fc.double({ min: 0, max: 1, noNaN: true }));
  const property = fc.property(fc.array(question, { minLength: 10 }), lots, (drafts, lot) => {
    const pool = drafts.map((draft, index) => ({ ...draft, id: String(index) }));
    const seenIds = pool.filter(({ seen }) => seen).map(({ id }) => id);
    const drawn = drawQuestions(pool, { level: null, seenIds }, () => lot.next().value);
    expect(new Set(drawn).size).toBe(10);
    expect(drawn.filter((id) => !seenIds.includes(id))).toHaveLength(
      Math.min(10, pool.length - seenIds.length),
    );
  });
  await fc.assert(property, { seed: 1 });
});

test('a level with too few questions borrows from the nearest', () => {
  const pool = Array.from({ length: 18 }, (_, n) => ({ id: String(n), level: 3 - (n % 3) }));
  const drawn = drawQuestions(pool, { level: 1, seenIds: ['withdrawn'] }, () => 0);
  expect(new Set(drawn.map((id) => pool[id].level))).toEqual(new Set([1, 2]));
});
