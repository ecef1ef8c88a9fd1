import { hash } from 'node:crypto';

import { parseCitation } from '../../../src/domain/scripture/citation';
import { loadCollection } from '../authored/collection';
import { collection } from '../collections/trivia';
import { insertRows } from '../insert-rows';
import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE triviaQuestions (
    id TEXT PRIMARY KEY,
    level INTEGER NOT NULL,
    bookId INTEGER NOT NULL,
    prompt TEXT NOT NULL,
    options TEXT NOT NULL,
    answerIndex INTEGER NOT NULL,
    ref TEXT NOT NULL
  ) STRICT;
  CREATE INDEX triviaQuestionsByBook ON triviaQuestions (bookId, level, id);
`;

/** Spreads the answers over the four places, the same way in every build. */
const answerIndexOf = (id: string) => hash('sha256', id, 'buffer').readUInt8() % 4;

export const step: ContentStep = {
  name: 'Trivia',
  async run(build) {
    const questions = await loadCollection(build, collection);
    build.sqlite.exec(TABLES);
    insertRows(
      build.sqlite,
      'triviaQuestions',
      questions.map(({ id, level, prompt, answer, wrong, ref }) => {
        const answerIndex = answerIndexOf(id);
        const options = JSON.stringify(wrong.toSpliced(answerIndex, 0, answer));
        const { bookId } = parseCitation(ref)![0]!;
        return { id, level, bookId, prompt, options, answerIndex, ref };
      }),
    );
  },
};
