import { CompiledQuery, sql } from 'kysely';

import { columnsOf, TABLE_NAMES, type AnyRow, type Tables } from '../../domain/backup/rows';
import { journalText } from '../../domain/journal/journal-text';
import type { Settings } from '../../domain/settings';
import type { UserDb, UserTables } from '../user-db';

/** These stay with the device. A lock brought from another might never open on this one. */
const DEVICE_SETTINGS: (keyof Settings)[] = ['appLock'];

const travels = ({ key }: { key: keyof Settings }) => !DEVICE_SETTINGS.includes(key);

const ROWS_PER_INSERT = 250;

/** Call it in a transaction, so that all the tables are of one moment. */
export async function readTables(user: UserDb): Promise<Tables> {
  const lists = [];
  for (const table of TABLE_NAMES) {
    const columns = sql.join(columnsOf(table).map((column) => sql.id(column)));
    const { rows } = await sql`SELECT ${columns} FROM ${sql.table(table)}`.execute(user);
    lists.push([table, rows]);
  }
  const tables: Tables = Object.fromEntries(lists);
  return { ...tables, setting: tables.setting.filter(travels) };
}

// Written by hand, since the query builder would make a node of each of half a million values.
async function insertRows(
  user: UserDb,
  table: keyof UserTables,
  columns: string[],
  rows: AnyRow[],
) {
  const into = `INSERT INTO ${table} ("${columns.join('", "')}") VALUES `;
  const blanks = `(${columns.map(() => '?').join()})`;
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const batch = rows.slice(from, from + ROWS_PER_INSERT);
    const values = batch.flatMap((row) => columns.map((column) => row[column]));
    await user.executeQuery(CompiledQuery.raw(into + batch.map(() => blanks).join(), values));
  }
}

/** Call it in a transaction. Triggers rebuild `activeDay` as the rows go in. */
export async function replaceTables(user: UserDb, incoming: Tables): Promise<void> {
  // The journal uses the HTML parser too, and what two lazy chunks share would load at start.
  const { sanitiseHtml } = await import('../../domain/journal/sanitise-html');
  const tables: Tables = {
    ...incoming,
    setting: incoming.setting.filter(travels),
    journalEntry: incoming.journalEntry.map((entry) => ({
      ...entry,
      bodyHtml: sanitiseHtml(entry.bodyHtml),
    })),
  };

  await user.deleteFrom('setting').where('key', 'not in', DEVICE_SETTINGS).execute();
  await user.deleteFrom('activeDay').execute();
  for (const table of [...TABLE_NAMES].reverse()) {
    if (table !== 'setting') await user.deleteFrom(table).execute();
  }

  for (const table of TABLE_NAMES) await insertRows(user, table, columnsOf(table), tables[table]);
  await insertRows(
    user,
    'journalText',
    ['entryId', 'excerpt', 'folded'],
    tables.journalEntry.map(({ id, bodyHtml }) => ({ entryId: id, ...journalText(bodyHtml) })),
  );
}
