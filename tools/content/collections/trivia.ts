import * as v from 'valibot';

import type { ContentDb } from '../../../src/data/content-db';
import { readPassage } from '../../../src/data/scripture/passage';
import { citation } from '../authored/citation';
import type { Collection } from '../authored/collection';
import { distinctList, fields, Id, oneOf, Text } from '../authored/fields';
import { nearDuplicates, type Likeness } from '../authored/near-duplicates';
import { clashProblems, problemAt, repeats, type Problem } from '../authored/problems';
import type { Entry } from '../authored/read-entries';
import { containsPhrase, foldedPhrase } from '../authored/words';

const MOST_VERSES = 6;
const ASKS_FOR_A_NUMBER = /\b(which|what) (chapter|verse)\b/i;
const FILLS_A_BLANK =
  /__|\bfill in the (blank|gap)|\bmissing word|\b(complete|finish)(e?s)? (the|this) (verse|sentence|line|phrase|quot)/i;
const SAME_QUESTION: Likeness = { shingleWords: 1, threshold: 0.7 };

const QuestionSchema = fields({
  id: Id,
  level: v.pipe(oneOf(['1', '2', '3']), v.transform(Number)),
  prompt: v.pipe(
    Text,
    v.check((prompt) => !ASKS_FOR_A_NUMBER.test(prompt), 'asks for a chapter or verse'),
    v.check((prompt) => !FILLS_A_BLANK.test(prompt), 'asks to fill in a blank'),
  ),
  answer: Text,
  wrong: v.pipe(distinctList(Text), v.length(3, 'must have exactly 3 options')),
  ref: citation(MOST_VERSES),
  keywords: v.pipe(
    distinctList(Text),
    v.check(({ length }) => length >= 1 && length <= 4, 'must have 1 to 4 words or phrases'),
  ),
});

type Question = v.InferOutput<typeof QuestionSchema>;

function optionProblems(entry: Entry<Question>): Problem[] {
  const { answer, wrong } = entry.item;
  if (wrong.map(foldedPhrase).includes(foldedPhrase(answer))) {
    return [problemAt(entry, 'wrong', 'includes the answer')];
  }
  const longestWrong = Math.max(...wrong.map(({ length }) => length));
  // The fixed allowance lets a long name stand among short ones.
  const standsOut = answer.length > Math.max(longestWrong * 1.4, longestWrong + 8);
  return standsOut ? [problemAt(entry, 'answer', 'is much longer than every wrong option')] : [];
}

async function passageProblems(entry: Entry<Question>, bible: ContentDb): Promise<Problem[]> {
  const { ref, keywords } = entry.item;
  const { verses } = await readPassage(bible, ref);
  const passage = verses.map(({ text }) => text).join(' ');
  const absent = keywords.filter((keyword) => !containsPhrase(passage, keyword));
  if (absent.length === 0) return [];
  const message = `${ref} lacks "${absent.join('", "')}". It reads: ${passage}`;
  return [problemAt(entry, 'keywords', message)];
}

// Like prompts with different answers ("Who was Isaac's mother?", "...father?") are two questions.
function repeatProblems(questions: Entry<Question>[]): Problem[] {
  const promptOf = ({ item }: Entry<Question>) => foldedPhrase(item.prompt);
  const byAnswer = Map.groupBy(questions, ({ item }) => foldedPhrase(item.answer));
  const reworded = [...byAnswer.values()]
    .flatMap((group) => nearDuplicates(group, promptOf, SAME_QUESTION))
    .filter(([first, second]) => promptOf(first) !== promptOf(second));
  return clashProblems([...repeats(questions, promptOf), ...reworded], 'prompt', 'nearly repeats');
}

export const collection: Collection<Question> = {
  name: 'trivia',
  layout: 'lists',
  schema: QuestionSchema,
  async check(questions, { bible }) {
    const passages = bible ? questions.map((entry) => passageProblems(entry, bible)) : [];
    return [
      ...questions.flatMap(optionProblems),
      ...(await Promise.all(passages)).flat(),
      ...repeatProblems(questions),
    ];
  },
};
