import { loadCollection } from '../authored/collection';
import { collection } from '../collections/journey';
import { insertRows } from '../insert-rows';
import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE episode (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    age TEXT NOT NULL,
    title TEXT NOT NULL,
    introduction TEXT NOT NULL,
    citations TEXT NOT NULL
  ) STRICT;
`;

export const step: ContentStep = {
  name: 'Narrative Journey',
  async run(build) {
    const episodes = await loadCollection(build, collection);
    build.sqlite.exec(TABLES);
    insertRows(
      build.sqlite,
      'episode',
      episodes.map(({ passages, ...episode }, index) => ({
        ...episode,
        position: index + 1,
        citations: JSON.stringify(passages),
      })),
    );
  },
};
