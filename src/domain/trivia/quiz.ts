import { biblePart } from '../search/bible-parts';

export const QUIZ_LENGTH = 10;

/** Of levels 1 to 3. */
export const LEVEL_NAMES = ['Easy', 'Medium', 'Hard'] as const;

export interface Question {
  id: string;
  level: number;
  prompt: string;
  options: string[];
  answerIndex: number;
  ref: string;
}

/** A quiz is kept in its screen's address, so that neither the reader nor a reload loses it. */
export interface Quiz {
  /** Its attempt takes the same id, so that finishing twice saves one. */
  id: string;
  /** The id of one of `BIBLE_PARTS`. */
  part: string;
  questionIds: string[];
  /** The option chosen for each question so far. */
  answers: number[];
  /** The question in view, from 0. After the last comes the score. */
  step: number;
}

export const quizParams = ({ id, part, questionIds, answers, step }: Quiz) => ({
  id,
  part,
  questions: questionIds.join('.'),
  answers: answers.join(''),
  step: String(step),
});

/** Null unless the address is one that a quiz could have had. */
export function parseQuiz(params: Record<string, unknown>): Quiz | null {
  const text = (name: string) => String(params[name] ?? '');
  const questionIds = [...new Set(text('questions').split('.'))];
  const answers = [...text('answers')].map(Number);
  const step = Number(text('step'));
  const isSound =
    /^[\w-]{1,64}$/.test(text('id')) &&
    /^[0-3]*$/.test(text('answers')) &&
    questionIds.length === QUIZ_LENGTH &&
    answers.length <= QUIZ_LENGTH &&
    step >= 0 &&
    [step, step + 1].includes(answers.length);
  return isSound
    ? { id: text('id'), part: biblePart(params.part).id, questionIds, answers, step }
    : null;
}

export const scoreOf = (questions: readonly Question[], answers: readonly number[]) =>
  questions.filter(({ answerIndex }, index) => answers[index] === answerIndex).length;
