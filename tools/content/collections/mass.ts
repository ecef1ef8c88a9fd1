import * as v from 'valibot';

import { MASS_FEATURES } from '../../../src/domain/mass/features';
import {
  MASS_SECTIONS,
  POSTURES,
  READING_PLACES,
  VOICES,
  type MassLine,
  type MassPart,
  type MassSection,
  type Posture,
} from '../../../src/domain/mass/order';
import type { Collection } from '../authored/collection';
import { fields, Id, listOf, oneOf, prose, Text } from '../authored/fields';
import { copyProblems } from '../authored/near-duplicates';
import { problemAt } from '../authored/problems';

/** The Missal's English is under copyright. Anything longer must be a `longText`. */
const MOST_WORDS_IN_A_LINE = 35;

const Line = v.pipe(
  v.record(
    oneOf([...Object.keys(VOICES), 'rubric']),
    prose(1, MOST_WORDS_IN_A_LINE),
    'must name its voice, as in "- people: Amen."',
  ),
  v.check((line) => Object.keys(line).length === 1, 'must have one voice, after its own "- "'),
  v.transform(
    (line) => ({ voice: Object.keys(line)[0], text: Object.values(line)[0] }) as MassLine,
  ),
);

const Lines = v.optional(v.array(Line, 'must be a list'), []);
const Features = v.array(oneOf(MASS_FEATURES), 'must be a list, such as [gloria]');
const PostureName = oneOf(Object.keys(POSTURES) as Posture[]);
const Paragraphs = listOf(Text, 'a list of paragraphs');

const PartSchema = fields({
  id: Id,
  title: Text,
  section: v.optional(oneOf(Object.keys(MASS_SECTIONS) as MassSection[])),
  when: v.optional(Features, ['mass']),
  unless: v.optional(Features, []),
  posture: PostureName,
  postureInUs: v.optional(PostureName),
  postureNote: v.optional(Text),
  meaning: prose(12, 60),
  longText: v.optional(fields({ opening: prose(2, 8), latin: Paragraphs, english: Paragraphs })),
  lines: Lines,
  readings: v.optional(oneOf(READING_PLACES)),
  afterReading: Lines,
});

/** The parts come in the order of their files. */
export const collection: Collection<MassPart> = {
  name: 'mass',
  layout: 'lists',
  schema: PartSchema,
  check(parts) {
    const unused = [
      ...MASS_FEATURES.filter((feature) => !parts.some(({ item }) => item.when.includes(feature))),
      ...READING_PLACES.filter((place) => !parts.some(({ item }) => item.readings === place)),
    ];
    return [
      ...unused.map((name) => ({ file: 'mass', message: `has no part for "${name}"` })),
      ...parts
        .filter(({ item }) => item.postureInUs && !item.postureNote)
        .map((part) => problemAt(part, 'postureNote', 'must say how the United States differs')),
      ...copyProblems(parts, 'meaning'),
    ];
  },
};
