import * as v from 'valibot';

import { SAINT_TITLES } from '../../../src/domain/library/saint';
import { isCelebrationId } from '../authored/celebrations';
import type { Collection } from '../authored/collection';
import { fields, Id, MonthDay, oneOf, optionalList, prose, Text } from '../authored/fields';
import { copyProblems } from '../authored/near-duplicates';
import { clashProblems, repeats } from '../authored/problems';
import { foldedPhrase } from '../authored/words';

// "Blessed Virgin Mary" is a name, not a beatification.
const LEADING_TITLE = /^(Saints?|Sts?\.?|Bl\.|Blesseds?(?! Virgin)) /;

const SaintSchema = fields({
  id: Id,
  name: v.pipe(
    Text,
    v.check((name) => !LEADING_TITLE.test(name), 'starts with a title, which belongs in "title"'),
  ),
  title: v.optional(oneOf(SAINT_TITLES)),
  feast: MonthDay,
  role: Text,
  years: v.optional(Text),
  place: v.optional(Text),
  patronage: optionalList(Text),
  aliases: optionalList(Text),
  celebrations: optionalList(
    v.pipe(
      Text,
      v.check(
        isCelebrationId,
        ({ input }) => `"${input}" is not a romcal id in the General or United States calendar`,
      ),
    ),
  ),
  bio: prose(40, 220),
  prayer: prose(15, 70),
});

export const collection: Collection<v.InferOutput<typeof SaintSchema>> = {
  name: 'saints',
  layout: 'lists',
  schema: SaintSchema,
  check: (saints) => [
    ...clashProblems(
      repeats(saints, ({ item }) => `${item.feast} ${foldedPhrase(item.name)}`),
      'name',
      'has the same name and feast as',
    ),
    ...copyProblems(saints, 'bio', 'prayer'),
  ],
};
