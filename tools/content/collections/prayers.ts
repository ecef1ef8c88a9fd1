import * as v from 'valibot';

import type { Block, StoredWording } from '../../../src/data/prayer/tables';
import {
  PRAYER_FORMS,
  PRAYER_GROUPS,
  SOURCES,
  type PrayerGroup,
} from '../../../src/domain/prayer/prayer';
import { citation } from '../authored/citation';
import type { Collection } from '../authored/collection';
import { fields, Id, listOf, oneOf, optionalList, Text } from '../authored/fields';
import { clashProblems, problemAt, repeats, tooFew } from '../authored/problems';
import type { Entry } from '../authored/read-entries';
import { foldedPhrase } from '../authored/words';

const FEWEST_PRAYERS = 50;

const Words = v.pipe(
  Text,
  v.transform((text): Block => ({ kind: 'words', text })),
);

const Marked = v.pipe(
  fields({
    versicle: v.optional(Text),
    response: v.optional(Text),
    heading: v.optional(Text),
    rubric: v.optional(Text),
    prayer: v.optional(Id),
    scripture: v.optional(citation()),
  }),
  v.check((block) => Object.keys(block).length === 1, 'must have one field, after its own "- "'),
  v.transform((block) => ({ kind: Object.keys(block)[0], text: Object.values(block)[0] }) as Block),
);

const Blocks = listOf(
  v.lazy((block) => (typeof block === 'string' ? Words : Marked)),
  'a list of paragraphs',
);

/** It becomes the name of a habit. */
export const Title = v.pipe(Text, v.maxLength(40, 'may have 40 characters'));

export const WORDING_FIELDS = { text: Blocks, latin: v.optional(Blocks) };

interface Worded {
  text: Block[];
  latin?: Block[];
}

export const wordingOf = ({ text, latin }: Worded): StoredWording => ({
  english: text,
  latin: latin ?? null,
});

export const includedIds = ({ text, latin = [] }: Worded) =>
  [...text, ...latin].filter(({ kind }) => kind === 'prayer').map((block) => block.text);

/** Its own words, without those that it takes from elsewhere. */
export const ownWords = ({ text, latin = [] }: Worded) =>
  [...text, ...latin]
    .filter(({ kind }) => kind !== 'prayer' && kind !== 'scripture')
    .map((block) => block.text)
    .join(' ');

const PrayerSchema = fields({
  id: Id,
  title: Title,
  group: oneOf(Object.keys(PRAYER_GROUPS) as PrayerGroup[]),
  summary: Text,
  source: oneOf(SOURCES),
  note: v.optional(Text),
  aliases: optionalList(Text),
  form: v.optional(oneOf(PRAYER_FORMS), 'page'),
  inEasterTime: v.optional(Id),
  ...WORDING_FIELDS,
});

type Prayer = v.InferOutput<typeof PrayerSchema>;

function includesItself(prayer: Prayer, all: Entry<Prayer>[]): boolean {
  const reached = new Set(includedIds(prayer));
  for (const id of reached) {
    const included = all.find(({ item }) => item.id === id);
    if (included) includedIds(included.item).forEach((next) => reached.add(next));
  }
  return reached.has(prayer.id);
}

export const collection: Collection<Prayer> = {
  name: 'prayers',
  layout: 'lists',
  schema: PrayerSchema,
  check(prayers, { ids }) {
    const problems = tooFew('prayers', ids.size, FEWEST_PRAYERS);
    for (const entry of prayers) {
      const { item } = entry;
      const report = (message: string) => problems.push(problemAt(entry, 'text', message));
      for (const id of new Set([...includedIds(item), item.inEasterTime])) {
        if (id && !ids.has(id)) report(`no prayer has the id "${id}"`);
      }
      if (includesItself(item, prayers)) report('includes itself');
      if (item.form === 'guided' && item.text[0]?.kind !== 'heading') {
        report('must begin with a heading, since it is guided');
      }
    }
    const sameTitles = repeats(prayers, ({ item }) => foldedPhrase(item.title));
    return [...problems, ...clashProblems(sameTitles, 'title', 'is also the title of')];
  },
};
