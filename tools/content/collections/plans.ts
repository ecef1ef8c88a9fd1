import * as v from 'valibot';

import { PLAN_GROUPS } from '../../../src/domain/plans/plan';
import { Passages } from '../authored/citation';
import type { Collection } from '../authored/collection';
import { fields, Id, listOf, oneOf, prose, Text } from '../authored/fields';
import { clashProblems, repeats } from '../authored/problems';
import { foldedPhrase } from '../authored/words';
import { parseBooks } from '../plans/portions';

const PLAN_COUNT = 24;

const heading = {
  id: Id,
  title: Text,
  group: oneOf(PLAN_GROUPS.map(({ id }) => id)),
  summary: prose(3, 14),
  introduction: prose(30, 80),
};

const WrittenPlan = fields({
  ...heading,
  days: listOf(fields({ title: Text, passages: Passages })),
});

const Books = v.pipe(
  Text,
  v.check((text) => parseBooks(text) !== null, 'must be a book, "Genesis to Ruth" or a citation'),
);

const GeneratedPlan = fields({
  ...heading,
  dayCount: v.pipe(Text, v.regex(/^[1-9]\d{0,3}$/, 'must be 1 to 9999'), v.transform(Number)),
  /** Of the generated days, so that they cannot change unnoticed. */
  fingerprint: Text,
  streams: listOf(fields({ books: listOf(Books) })),
});

const PlanSchema = v.lazy((plan) =>
  v.is(v.object({ streams: v.unknown() }), plan) ? GeneratedPlan : WrittenPlan,
);

export type AuthoredPlan = v.InferOutput<typeof PlanSchema>;

export const collection: Collection<AuthoredPlan> = {
  name: 'plans',
  layout: 'lists',
  schema: PlanSchema,
  check(plans, { ids }) {
    const sameTitles = repeats(plans, ({ item }) => foldedPhrase(item.title));
    const miscount = { file: 'plans', message: `has ${ids.size} plans, and needs ${PLAN_COUNT}` };
    return [
      ...(ids.size === PLAN_COUNT ? [] : [miscount]),
      ...clashProblems(sameTitles, 'title', 'is also the title of'),
    ];
  },
};
