import * as v from 'valibot';

import { prayerIdsOf } from '../../../src/domain/prayer/bead-order';
import { MYSTERY_SETS } from '../../../src/domain/rosary/mysteries';
import { DECADES, rosaryOrder } from '../../../src/domain/rosary/order';
import { citation } from '../authored/citation';
import type { Collection } from '../authored/collection';
import { fields, oneOf, prose, Text } from '../authored/fields';
import { tooFew } from '../authored/problems';
import { readEntries } from '../authored/read-entries';
import { collection as prayers } from './prayers';

// The limits keep a mystery's words on a phone's screen, under the beads.
const Mystery = fields({
  title: Text,
  passage: citation(),
  citation: citation(2),
  fruit: Text,
  meditation: prose(20, 50),
});

const SetSchema = fields({
  id: oneOf(MYSTERY_SETS),
  mysteries: v.pipe(v.array(Mystery, 'must be a list'), v.length(DECADES, `must be ${DECADES}`)),
});

export const collection: Collection<v.InferOutput<typeof SetSchema>> = {
  name: 'rosary',
  layout: 'one-per-file',
  schema: SetSchema,
  check(_sets, { contentDir, ids }) {
    const book = readEntries(contentDir, prayers).ids;
    return [
      ...tooFew('rosary', ids.size, MYSTERY_SETS.length),
      ...prayerIdsOf(rosaryOrder())
        .filter((id) => !book.has(id))
        .map((id) => ({ file: 'prayers', message: `lacks "${id}", which the Rosary needs` })),
    ];
  },
};
