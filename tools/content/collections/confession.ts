import * as v from 'valibot';

import { GUIDANCE_KINDS, type Guidance } from '../../../src/domain/mercy/examination';
import type { Collection } from '../authored/collection';
import { fields, Id, oneOf, prose, Text } from '../authored/fields';
import { copyProblems } from '../authored/near-duplicates';
import { problemAt } from '../authored/problems';
import { readEntries } from '../authored/read-entries';
import { collection as prayers } from './prayers';

export const collection: Collection<Guidance> = {
  name: 'confession',
  layout: 'lists',
  schema: fields({
    id: Id,
    kind: oneOf(GUIDANCE_KINDS),
    title: Text,
    text: prose(20, 80),
    say: v.optional(Text),
    prayer: v.optional(Id),
  }),
  check(entries, { contentDir }) {
    const book = readEntries(contentDir, prayers).ids;
    return [
      ...entries
        .filter(({ item }) => item.prayer && !book.has(item.prayer))
        .map((entry) => problemAt(entry, 'prayer', `no prayer has the id "${entry.item.prayer}"`)),
      ...copyProblems(entries, 'text'),
    ];
  },
};
