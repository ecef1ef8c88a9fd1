import { loadCollection } from '../authored/collection';
import { feastColumns } from '../authored/fields';
import { alphabetically } from '../authored/words';
import { collection } from '../collections/saints';
import { insertRows } from '../insert-rows';
import { createSearchIndex } from '../search-index';
import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE saints (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    title TEXT,
    feastMonth INTEGER NOT NULL,
    feastDay INTEGER NOT NULL,
    role TEXT NOT NULL,
    years TEXT,
    place TEXT,
    patronage TEXT NOT NULL,
    aliases TEXT NOT NULL,
    bio TEXT NOT NULL,
    prayer TEXT NOT NULL
  ) STRICT;
  CREATE INDEX saintsByFeast ON saints (feastMonth, feastDay);
  CREATE TABLE saintCelebrations (
    celebrationId TEXT NOT NULL,
    saintId TEXT NOT NULL,
    PRIMARY KEY (celebrationId, saintId)
  ) STRICT, WITHOUT ROWID;
`;

export const step: ContentStep = {
  name: 'Saints',
  async run(build) {
    const { sqlite } = build;
    const saints = alphabetically(await loadCollection(build, collection), ({ name }) => name);
    sqlite.exec(TABLES);
    insertRows(
      sqlite,
      'saints',
      saints.map(({ feast, celebrations, ...saint }) => ({
        ...saint,
        ...feastColumns(feast),
        title: saint.title ?? null,
        years: saint.years ?? null,
        place: saint.place ?? null,
        patronage: JSON.stringify(saint.patronage),
        aliases: JSON.stringify(saint.aliases),
      })),
    );
    insertRows(
      sqlite,
      'saintCelebrations',
      saints.flatMap(({ id, celebrations }) =>
        celebrations.map((celebrationId) => ({ celebrationId, saintId: id })),
      ),
    );
    createSearchIndex(sqlite, 'saintSearch', saints, {
      name: ({ name }) => name,
      aliases: ({ aliases }) => aliases.join(', '),
      patronage: ({ patronage }) => patronage.join(', '),
    });
  },
};
