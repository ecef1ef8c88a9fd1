import type * as v from 'valibot';

import { AGES } from '../../../src/domain/journey/episode';
import { Passages } from '../authored/citation';
import type { Collection } from '../authored/collection';
import { fields, Id, oneOf, prose, Text } from '../authored/fields';
import { copyProblems } from '../authored/near-duplicates';
import { problemAt, tooFew } from '../authored/problems';

const FEWEST_EPISODES = 60;
const AGE_IDS = AGES.map(({ id }) => id);

const EpisodeSchema = fields({
  id: Id,
  age: oneOf(AGE_IDS),
  title: Text,
  passages: Passages,
  introduction: prose(25, 80),
});

/** The episodes come in the order of their files. */
export const collection: Collection<v.InferOutput<typeof EpisodeSchema>> = {
  name: 'journey',
  layout: 'lists',
  schema: EpisodeSchema,
  check(episodes, { ids }) {
    const ages = episodes.map(({ item }) => AGE_IDS.indexOf(item.age));
    return [
      ...tooFew('journey', ids.size, FEWEST_EPISODES),
      ...episodes
        .filter((_, index) => ages[index]! < (ages[index - 1] ?? 0))
        .map((episode) => problemAt(episode, 'age', 'is earlier than that of the episode before')),
      ...copyProblems(episodes, 'introduction'),
    ];
  },
};
