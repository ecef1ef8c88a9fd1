import { PRAYER_GROUPS } from '../../../src/domain/prayer/prayer';
import { loadCollection } from '../authored/collection';
import { collection, ownWords, wordingOf } from '../collections/prayers';
import { insertRows } from '../insert-rows';
import { createSearchIndex } from '../search-index';
import type { ContentStep } from '../step';

const TABLE = `
  CREATE TABLE prayers (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    "group" TEXT NOT NULL,
    summary TEXT NOT NULL,
    source TEXT NOT NULL,
    note TEXT,
    form TEXT NOT NULL,
    inEasterTime TEXT,
    wording TEXT NOT NULL
  ) STRICT
`;

export const step: ContentStep = {
  name: 'Prayers',
  async run(build) {
    const { sqlite } = build;
    const items = await loadCollection(build, collection);
    const prayers = Object.keys(PRAYER_GROUPS)
      .flatMap((group) => items.filter((prayer) => prayer.group === group))
      .map((prayer, index) => ({ ...prayer, position: index + 1 }));
    sqlite.exec(TABLE);
    insertRows(
      sqlite,
      'prayers',
      prayers.map(({ text, latin, aliases, ...prayer }) => ({
        ...prayer,
        note: prayer.note ?? null,
        inEasterTime: prayer.inEasterTime ?? null,
        wording: JSON.stringify(wordingOf({ text, latin })),
      })),
    );
    createSearchIndex(sqlite, 'prayerSearch', prayers, {
      title: ({ title, aliases }) => [title, ...aliases].join(', '),
      text: (prayer) => `${prayer.summary} ${ownWords(prayer)}`,
    });
  },
};
