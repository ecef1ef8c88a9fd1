import type { DatabaseSync } from 'node:sqlite';

import type { LectionaryRow, OrdoDay } from '../../../src/domain/liturgy/lectionary';
import { insertRows } from '../insert-rows';

export function writeLectionary(sqlite: DatabaseSync, lectionary: LectionaryRow[]): void {
  sqlite.exec(`
    CREATE TABLE lectionary (
      celebrationId TEXT, mass TEXT, cycle TEXT, slot TEXT, option INTEGER, citation TEXT NOT NULL,
      PRIMARY KEY (celebrationId, mass, cycle, slot, option)
    ) STRICT, WITHOUT ROWID;
  `);
  insertRows(sqlite, 'lectionary', lectionary);
}

export function writeCalendar(sqlite: DatabaseSync, layers: Map<string, OrdoDay[]>): void {
  sqlite.exec(`
    CREATE TABLE calendarEntries (
      entryId INTEGER PRIMARY KEY, celebrationId TEXT NOT NULL, weekdayId TEXT,
      title TEXT NOT NULL, rank TEXT NOT NULL, colour TEXT NOT NULL,
      season TEXT NOT NULL, seasonWeek INTEGER, optionalMemorials TEXT NOT NULL
    ) STRICT;
    CREATE TABLE calendarDays (
      layer TEXT, day TEXT, entryId INTEGER NOT NULL REFERENCES calendarEntries,
      sundayCycle TEXT NOT NULL, weekdayCycle TEXT NOT NULL,
      PRIMARY KEY (layer, day)
    ) STRICT, WITHOUT ROWID;
  `);
  const insertEntry = sqlite.prepare(`
    INSERT INTO calendarEntries VALUES (:entryId, :celebrationId, :weekdayId, :title, :rank,
      :colour, :season, :seasonWeek, :optionalMemorials)
  `);
  const insertDay = sqlite.prepare('INSERT INTO calendarDays VALUES (?, ?, ?, ?, ?)');

  const entryIds = new Map<string, number>();
  for (const [layer, days] of layers) {
    for (const { day, sundayCycle, weekdayCycle, ...entry } of days) {
      const key = JSON.stringify(entry);
      const entryId = entryIds.get(key) ?? entryIds.size + 1;
      if (!entryIds.has(key)) {
        entryIds.set(key, entryId);
        insertEntry.run({
          ...entry,
          entryId,
          optionalMemorials: JSON.stringify(entry.optionalMemorials),
        });
      }
      insertDay.run(layer, day, entryId, sundayCycle, weekdayCycle);
    }
  }
}
