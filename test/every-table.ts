import { DatabaseSync } from 'node:sqlite';

import { openUserDb } from '../src/data/open-user-db';
import { writeSettings } from '../src/data/settings';
import { journalText } from '../src/domain/journal/journal-text';
import { calendarChoiceFor } from '../src/domain/liturgy/calendar-choice';
import { nodeDriver } from '../src/platform/sql/node-driver';
import { writeSampleHistory } from './sample-history';

export const NOW = { at: '2027-01-14T14:00:00.000Z', day: '2027-01-14' };

/** Why each table is in no backup. */
export const NOT_EXPORTED = {
  entitlement: 'A file must not grant a subscription.',
  savedExamination: 'It never leaves the device.',
  replacedData: 'It is the undo of an import.',
  activeDay: 'Triggers rebuild it.',
  journalText: 'Import rebuilds it.',
};

const BODY =
  '<p>Thérèse’s “little way” \\ &lt;3 🕯</p><ul><li><p><strong>Deo gratias</strong></p></li></ul>';

/** The sample history, and a row in each table that it leaves empty. */
export async function fillEveryTable(user, { days = 30, habits = 3 } = {}) {
  const { at, day } = NOW;
  await writeSampleHistory(user, { lastDay: day, days, habits });
  await writeSettings(user, {
    dayEndsAt: 2,
    calendar: calendarChoiceFor('GB'),
    lastExportDay: day,
  });
  const rows = {
    habit: {
      id: 'lent',
      name: 'Stations',
      category: 'devotion',
      position: 99,
      createdAt: day,
      archived: 1,
    },
    habitSchedule: {
      habitId: 'lent',
      fromDay: day,
      kind: 'weekly',
      targetWeekdays: '',
      times: 1,
      paused: 1,
    },
    keptDay: { day: '2020-02-29' },
    readingPlace: { id: 1, verseKey: 48012029 },
    verseMark: { verseKey: 1001001, kind: 'bookmark', createdAt: at, day },
    planRun: { id: 'run', planId: 'mark', startDay: day, current: 1 },
    planDayDone: { runId: 'run', dayNumber: 1, day, doneAt: at },
    episodeDone: { episodeId: 'creation', day, doneAt: at },
    prayerPlace: {
      devotionId: 'chaplet:divine-mercy',
      sessionId: 'begun',
      step: 9,
      startedAt: at,
      seconds: 80,
      day,
    },
    favouritePrayer: { prayerId: 'memorare' },
    novenaRun: {
      id: 'nine',
      devotionId: 'saint-jude',
      startDay: day,
      status: 'active',
      intention: 'For Zoë',
    },
    journalEntry: {
      id: 'way',
      createdAt: at,
      updatedAt: at,
      day,
      verseRef: 'John 3:16',
      mood: 'grateful',
      bodyHtml: BODY,
    },
    journalText: { entryId: 'way', ...journalText(BODY) },
    triviaAttempt: { id: 'quiz', at, day, score: 7, section: 'gospels' },
    triviaSeen: { questionId: 'noah', seenAt: at },
    reminder: { id: 'bell', habitId: 'habit-0', time: '07:30' },
  };
  for (const [table, row] of Object.entries(rows))
    await user.insertInto(table).values(row).execute();
}

export async function openTestUser(path = ':memory:') {
  const sqlite = new DatabaseSync(path);
  return { sqlite, user: await openUserDb(nodeDriver(sqlite)) };
}

export const tableNames = (sqlite) =>
  Array.from(
    sqlite.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").all(),
    (table) => table.name,
  );

/** Every field of every row, read without the backup's own code. */
export function dump(sqlite, except = ['entitlement', 'savedExamination', 'replacedData']) {
  const rowsOf = (table) =>
    Array.from(sqlite.prepare(`SELECT * FROM ${table}`).all(), (row) => JSON.stringify(row)).sort();
  return Object.fromEntries(
    tableNames(sqlite)
      .filter((table) => !except.includes(table))
      .map((table) => [table, rowsOf(table)]),
  );
}
