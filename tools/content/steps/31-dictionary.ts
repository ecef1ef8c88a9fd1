import { loadCollection } from '../authored/collection';
import { alphabetically } from '../authored/words';
import { collection } from '../collections/dictionary';
import { insertRows } from '../insert-rows';
import { createSearchIndex } from '../search-index';
import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE dictionaryTerms (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    term TEXT NOT NULL,
    topic TEXT NOT NULL,
    aliases TEXT NOT NULL,
    definition TEXT NOT NULL,
    seeAlso TEXT NOT NULL
  ) STRICT;
`;

export const step: ContentStep = {
  name: 'Dictionary',
  async run(build) {
    const { sqlite } = build;
    const terms = alphabetically(await loadCollection(build, collection), ({ term }) => term);
    sqlite.exec(TABLES);
    insertRows(
      sqlite,
      'dictionaryTerms',
      terms.map((entry) => ({
        ...entry,
        aliases: JSON.stringify(entry.aliases),
        seeAlso: JSON.stringify(entry.seeAlso),
      })),
    );
    createSearchIndex(sqlite, 'dictionarySearch', terms, {
      term: ({ term }) => term,
      aliases: ({ aliases }) => aliases.join(', '),
      definition: ({ definition }) => definition,
    });
  },
};
