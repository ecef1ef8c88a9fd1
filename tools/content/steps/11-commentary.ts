import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE commentary (
    id INTEGER PRIMARY KEY,
    source TEXT NOT NULL,
    firstKey INTEGER NOT NULL,
    lastKey INTEGER NOT NULL,
    author TEXT,
    text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX commentaryByVerse ON commentary (firstKey, lastKey);
  CREATE TABLE bookIntroductions (bookId INTEGER PRIMARY KEY, text TEXT NOT NULL) STRICT;
  CREATE TABLE chapterSummaries (
    bookId INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (bookId, chapter)
  ) STRICT, WITHOUT ROWID;
`;

export const step: ContentStep = {
  name: 'Commentary',
  run({ sqlite }) {
    sqlite.exec(TABLES);
  },
};
