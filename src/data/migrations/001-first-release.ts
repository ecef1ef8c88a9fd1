const TABLES = [
  `CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID`,
  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    expiresAt TEXT,
    lastCheckedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE habit (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    link TEXT,
    position INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1))
  ) STRICT`,
  `CREATE TABLE habitSchedule (
    habitId TEXT NOT NULL REFERENCES habit ON DELETE CASCADE,
    fromDay TEXT NOT NULL,
    kind TEXT NOT NULL,
    targetWeekdays TEXT NOT NULL,
    times INTEGER NOT NULL,
    paused INTEGER NOT NULL CHECK (paused IN (0, 1)),
    PRIMARY KEY (habitId, fromDay)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE habitCheck (
    id INTEGER PRIMARY KEY,
    habitId TEXT NOT NULL REFERENCES habit ON DELETE CASCADE,
    day TEXT NOT NULL,
    doneAt TEXT NOT NULL,
    automatic INTEGER NOT NULL CHECK (automatic IN (0, 1)),
    UNIQUE (day, habitId)
  ) STRICT`,
  `CREATE INDEX habitCheckByHabit ON habitCheck (habitId, day)`,
  `CREATE TABLE keptDay (day TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,

  `CREATE TABLE chapterRead (
    bookId INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    day TEXT NOT NULL,
    readAt TEXT NOT NULL,
    PRIMARY KEY (bookId, chapter, day)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE readingPlace (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    verseKey INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE verseMark (
    verseKey INTEGER NOT NULL,
    kind TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    day TEXT NOT NULL,
    PRIMARY KEY (verseKey, kind)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE planRun (
    id TEXT PRIMARY KEY,
    planId TEXT NOT NULL,
    startDay TEXT NOT NULL,
    completedDay TEXT,
    current INTEGER NOT NULL CHECK (current IN (0, 1))
  ) STRICT`,
  `CREATE UNIQUE INDEX oneCurrentRunOfAPlan ON planRun (planId) WHERE current = 1`,
  `CREATE TABLE planDayDone (
    runId TEXT NOT NULL REFERENCES planRun ON DELETE CASCADE,
    dayNumber INTEGER NOT NULL CHECK (dayNumber >= 1),
    day TEXT NOT NULL,
    doneAt TEXT NOT NULL,
    PRIMARY KEY (runId, dayNumber)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE episodeDone (
    episodeId TEXT PRIMARY KEY,
    day TEXT NOT NULL,
    doneAt TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE prayerSession (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    refId TEXT,
    startedAt TEXT NOT NULL,
    minutes INTEGER NOT NULL CHECK (minutes >= 0),
    day TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX prayerSessionByDay ON prayerSession (day, kind, minutes)`,
  `CREATE TABLE prayerPlace (
    devotionId TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL,
    step INTEGER NOT NULL CHECK (step >= 0),
    startedAt TEXT NOT NULL,
    seconds INTEGER NOT NULL CHECK (seconds >= 0),
    day TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE favouritePrayer (prayerId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,
  `CREATE TABLE novenaRun (
    id TEXT PRIMARY KEY,
    devotionId TEXT NOT NULL,
    startDay TEXT NOT NULL,
    status TEXT NOT NULL,
    intention TEXT NOT NULL,
    endedDay TEXT
  ) STRICT`,
  `CREATE UNIQUE INDEX oneActiveRunOfANovena ON novenaRun (devotionId) WHERE status = 'active'`,
  `CREATE TABLE novenaDayDone (
    runId TEXT NOT NULL REFERENCES novenaRun ON DELETE CASCADE,
    dayNumber INTEGER NOT NULL CHECK (dayNumber BETWEEN 1 AND 9),
    day TEXT NOT NULL,
    doneAt TEXT NOT NULL,
    PRIMARY KEY (runId, dayNumber)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE logEntry (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    day TEXT NOT NULL,
    hours REAL NOT NULL CHECK (hours > 0 AND hours <= 24),
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX logEntryByDay ON logEntry (day, type, hours)`,
  `CREATE TABLE sacramentEvent (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    day TEXT NOT NULL,
    logEntryId TEXT UNIQUE REFERENCES logEntry ON DELETE CASCADE
  ) STRICT`,
  `CREATE INDEX sacramentEventByType ON sacramentEvent (type, day)`,
  `CREATE TABLE savedExamination (promptId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,

  `CREATE TABLE journalEntry (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    day TEXT NOT NULL,
    verseRef TEXT,
    mood TEXT,
    bodyHtml TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX journalEntryByAge ON journalEntry (createdAt, id)`,
  `CREATE TABLE journalText (
    entryId TEXT PRIMARY KEY REFERENCES journalEntry ON DELETE CASCADE,
    excerpt TEXT NOT NULL,
    folded TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE triviaAttempt (
    id TEXT PRIMARY KEY,
    at TEXT NOT NULL,
    day TEXT NOT NULL,
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 10),
    section TEXT
  ) STRICT`,
  `CREATE INDEX triviaAttemptByAge ON triviaAttempt (at)`,
  `CREATE TABLE triviaSeen (
    questionId TEXT PRIMARY KEY,
    seenAt TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE reminder (
    id TEXT PRIMARY KEY,
    habitId TEXT UNIQUE REFERENCES habit ON DELETE CASCADE,
    novenaRunId TEXT UNIQUE REFERENCES novenaRun ON DELETE CASCADE,
    planRunId TEXT UNIQUE REFERENCES planRun ON DELETE CASCADE,
    time TEXT NOT NULL,
    CHECK ((habitId NOTNULL) + (novenaRunId NOTNULL) + (planRunId NOTNULL) = 1)
  ) STRICT`,

  `CREATE TABLE replacedData (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    day TEXT NOT NULL,
    backup TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE activeDay (day TEXT PRIMARY KEY, records INTEGER NOT NULL) STRICT, WITHOUT ROWID`,
];

// SQLite itself keeps `activeDay` in step with the records, so no write can forget to.
const COUNT_NEW = `INSERT INTO activeDay VALUES (new.day, 1)
  ON CONFLICT (day) DO UPDATE SET records = records + 1;`;
const DISCOUNT_OLD = `UPDATE activeDay SET records = records - 1 WHERE day = old.day;
  DELETE FROM activeDay WHERE day = old.day AND records = 0;`;

const activityTriggers = (table: string) => [
  `CREATE TRIGGER ${table}Added AFTER INSERT ON ${table} BEGIN ${COUNT_NEW} END`,
  `CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table} BEGIN ${DISCOUNT_OLD} END`,
  `CREATE TRIGGER ${table}Moved AFTER UPDATE OF day ON ${table}
    BEGIN ${DISCOUNT_OLD} ${COUNT_NEW} END`,
];

export const firstRelease = () => [
  ...TABLES,
  ...['habitCheck', 'prayerSession', 'chapterRead', 'logEntry'].flatMap(activityTriggers),
];
