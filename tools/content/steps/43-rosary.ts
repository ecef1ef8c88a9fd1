import { loadCollection } from '../authored/collection';
import { collection } from '../collections/rosary';
import { insertRows } from '../insert-rows';
import type { ContentStep } from '../step';

const TABLE = `
  CREATE TABLE mysteries (
    mysteries TEXT NOT NULL,
    number INTEGER NOT NULL,
    title TEXT NOT NULL,
    passage TEXT NOT NULL,
    citation TEXT NOT NULL,
    fruit TEXT NOT NULL,
    meditation TEXT NOT NULL,
    PRIMARY KEY (mysteries, number)
  ) STRICT
`;

export const step: ContentStep = {
  name: 'Rosary',
  async run(build) {
    const sets = await loadCollection(build, collection);
    build.sqlite.exec(TABLE);
    insertRows(
      build.sqlite,
      'mysteries',
      sets.flatMap(({ id, mysteries }) =>
        mysteries.map((mystery, index) => ({ mysteries: id, number: index + 1, ...mystery })),
      ),
    );
  },
};
