import { QUIZ_LENGTH, type Question } from './quiz';

type Candidate = Pick<Question, 'id' | 'level'>;

/** Where a level has too few questions, the nearest level joins it. */
function atLevel(candidates: readonly Candidate[], wanted: number): readonly Candidate[] {
  const within = (steps: number) =>
    candidates.filter(({ level }) => Math.abs(level - wanted) <= steps);
  return [0, 1].map(within).find(({ length }) => length >= QUIZ_LENGTH) ?? candidates;
}

/**
 * The ids of a quiz, from easy to hard. Unseen questions are taken first, and then any of the half
 * seen longest ago, so that old quizzes do not come round again whole. `seenIds` is oldest first.
 */
export function drawQuestions(
  candidates: readonly Candidate[],
  { level, seenIds }: { level: number | null; seenIds: readonly string[] },
  random: () => number,
): string[] {
  const shuffled = (questions: readonly Candidate[]) =>
    questions
      .map((question) => ({ question, lot: random() }))
      .sort((a, b) => a.lot - b.lot)
      .map(({ question }) => question);

  const pool = level === null ? candidates : atLevel(candidates, level);
  const byId = new Map(pool.map((question) => [question.id, question]));
  const seen = new Set(seenIds.flatMap((id) => byId.get(id) ?? []));
  const unseen = pool.filter((question) => !seen.has(question));
  const longAgo = [...seen].slice(0, Math.max(QUIZ_LENGTH - unseen.length, seen.size / 2));
  return [...shuffled(unseen), ...shuffled(longAgo)]
    .slice(0, QUIZ_LENGTH)
    .sort((a, b) => a.level - b.level)
    .map(({ id }) => id);
}
