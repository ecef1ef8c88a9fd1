import * as v from 'valibot';

import { PENDANT_BEADS, prayerIdsOf } from '../../../src/domain/prayer/bead-order';
import { SOURCES } from '../../../src/domain/prayer/prayer';
import { MOST_GROUPS } from '../../../src/domain/prayer/steps';
import { citation } from '../authored/citation';
import type { Collection } from '../authored/collection';
import { fields, Id, listOf, oneOf, optionalList, prose, Text } from '../authored/fields';
import { problemAt, tooFew } from '../authored/problems';
import { readEntries } from '../authored/read-entries';
import { includedIds, collection as prayers, Title, WORDING_FIELDS } from './prayers';

const FEWEST_CHAPLETS = 7;

const Count = v.pipe(Text, v.regex(/^[1-9]\d?$/, 'must be from 1 to 99'), v.transform(Number));

const Saying = fields({
  say: Id,
  on: v.optional(Count),
  times: v.optional(Count),
  intention: v.optional(Text),
});

const Group = v.pipe(
  fields({
    beads: Count,
    title: v.optional(Text),
    citation: v.optional(citation(2)),
    meditation: v.optional(prose(10, 50)),
    intentions: v.optional(listOf(Text)),
  }),
  v.check(
    ({ beads, intentions }) => !intentions || intentions.length === beads,
    'needs one intention for each bead',
  ),
  v.check(
    (group) => Boolean(group.title) || !(group.citation ?? group.meditation),
    'needs a title',
  ),
);

const Order = v.pipe(
  fields({
    pendant: listOf(oneOf(PENDANT_BEADS)),
    firstLargeBead: v.optional(oneOf(['pendant', 'loop'])),
    groupName: Text,
    themeName: v.optional(Text),
    opening: listOf(Saying),
    onLarge: v.optional(Id),
    onSmall: Id,
    afterGroup: optionalList(Id),
    groups: v.pipe(listOf(Group), v.maxLength(MOST_GROUPS, `may be ${MOST_GROUPS} at most`)),
    closing: listOf(Saying),
  }),
  v.check(
    ({ pendant, opening, closing }) =>
      [...opening, ...closing].every(({ on = 1 }) => on <= pendant.length),
    'has a prayer on a bead that the pendant lacks',
  ),
);

const ChapletSchema = fields({
  id: Id,
  title: Title,
  summary: Text,
  about: prose(20, 90),
  source: oneOf(SOURCES),
  note: v.optional(Text),
  prayers: v.optional(v.array(fields({ id: Id, title: Text, ...WORDING_FIELDS })), []),
  order: Order,
});

export const collection: Collection<v.InferOutput<typeof ChapletSchema>> = {
  name: 'chaplets',
  layout: 'one-per-file',
  schema: ChapletSchema,
  check(chaplets, { contentDir, ids }) {
    const book = readEntries(contentDir, prayers).ids;
    const problems = chaplets.flatMap((entry) => {
      const own = entry.item.prayers.map(({ id }) => id);
      const fromBook = [
        ...prayerIdsOf(entry.item.order).filter((id) => !own.includes(id)),
        ...entry.item.prayers.flatMap(includedIds),
      ];
      return [
        ...fromBook
          .filter((id) => !book.has(id))
          .map((id) => problemAt(entry, 'order', `no prayer has the id "${id}"`)),
        ...own
          .filter((id) => book.has(id))
          .map((id) => problemAt(entry, 'prayers', `"${id}" is already in the prayer book`)),
      ];
    });
    return [...tooFew('chaplets', ids.size, FEWEST_CHAPLETS), ...problems];
  },
};
