import { join } from 'node:path';

import { plural } from '../../../src/domain/plural';
import { insertRows } from '../insert-rows';
import { checkNamesOccur, readBibleNames } from '../scripture/bible-names';
import { createSearchIndex } from '../search-index';
import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE bibleNames (
    modern TEXT NOT NULL,
    douay TEXT NOT NULL,
    PRIMARY KEY (modern, douay)
  ) STRICT, WITHOUT ROWID;
`;

export const step: ContentStep = {
  name: 'Search',
  async run({ sqlite, content, textsDir, contentDir, report }) {
    const verses = await content.selectFrom('verse').select(['key as position', 'text']).execute();
    createSearchIndex(sqlite, 'verseSearch', verses, { text: ({ text }) => text });

    const notes = await content
      .selectFrom('commentary')
      .select(['id as position', 'author', 'text'])
      .execute();
    createSearchIndex(sqlite, 'commentarySearch', notes, {
      text: ({ text }) => text,
      author: ({ author }) => author ?? '',
    });

    const names = readBibleNames(join(contentDir, 'bible-names.tsv'));
    if (textsDir !== null) checkNamesOccur(sqlite, names);
    sqlite.exec(TABLES);
    insertRows(sqlite, 'bibleNames', names);
    report(plural(new Set(names.map(({ modern }) => modern)).size, 'modern name'));
  },
};
