import * as v from 'valibot';

import { STATE_IDS, type Category } from '../../../src/domain/mercy/examination';
import type { Collection } from '../authored/collection';
import { fields, Id, listOf, oneOf, prose, Text } from '../authored/fields';
import { nearDuplicates, type Likeness } from '../authored/near-duplicates';
import { clashProblems, repeats } from '../authored/problems';

const FEWEST_PROMPTS = 100;

/** A prompt is one sentence, too short for runs of three words to show a copy. */
const SENTENCE: Likeness = { shingleWords: 2, threshold: 0.5 };

const PromptSchema = fields({ id: Id, text: prose(2, 25), note: v.optional(prose(3, 30)) });

const CategorySchema = fields({
  id: Id,
  title: Text,
  for: v.optional(oneOf(STATE_IDS)),
  introduction: prose(8, 45),
  care: prose(8, 70),
  prompts: listOf(PromptSchema),
});

export const collection: Collection<Category> = {
  name: 'examination',
  layout: 'lists',
  schema: CategorySchema,
  check(categories) {
    const prompts = categories.flatMap(({ file, item }) =>
      item.prompts.map(({ id, text }) => ({ file, label: id, text })),
    );
    const lacks = STATE_IDS.filter(
      (state) => !categories.some(({ item }) => item.for === state),
    ).map((state) => `has no category for "${state}"`);
    if (prompts.length < FEWEST_PROMPTS) {
      lacks.push(`has ${prompts.length} prompts, and needs ${FEWEST_PROMPTS}`);
    }
    const sameIds = repeats(prompts, ({ label }) => label);
    const alike = nearDuplicates(prompts, ({ text }) => text, SENTENCE);
    return [
      ...lacks.map((message) => ({ file: 'examination', message })),
      ...clashProblems(sameIds, 'id', 'is the same as'),
      ...clashProblems(alike, 'text', 'nearly repeats'),
    ];
  },
};
