import { loadCollection } from '../authored/collection';
import { collection } from '../collections/chaplets';
import { wordingOf } from '../collections/prayers';
import { insertRows } from '../insert-rows';
import { createSearchIndex } from '../search-index';
import type { ContentStep } from '../step';

const TABLE = `
  CREATE TABLE chaplets (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    about TEXT NOT NULL,
    source TEXT NOT NULL,
    note TEXT,
    beadOrder TEXT NOT NULL,
    ownPrayers TEXT NOT NULL
  ) STRICT
`;

export const step: ContentStep = {
  name: 'Chaplets',
  async run(build) {
    const { sqlite } = build;
    const items = await loadCollection(build, collection);
    const chaplets = items.map((chaplet, index) => ({ ...chaplet, position: index + 1 }));
    sqlite.exec(TABLE);
    insertRows(
      sqlite,
      'chaplets',
      chaplets.map(({ order, prayers, ...chaplet }) => ({
        ...chaplet,
        note: chaplet.note ?? null,
        beadOrder: JSON.stringify(order),
        ownPrayers: JSON.stringify(
          prayers.map(({ id, title, ...words }) => ({ id, title, wording: wordingOf(words) })),
        ),
      })),
    );
    createSearchIndex(sqlite, 'chapletSearch', chaplets, {
      title: ({ title }) => title,
      text: ({ summary, about }) => `Chaplet. ${summary}. ${about}`,
    });
  },
};
