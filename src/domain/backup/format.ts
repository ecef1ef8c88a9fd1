import type { Day } from '../day';
import type { Stamp } from '../moment';
import { columnsOf, TABLE_NAMES, type AnyRow, type Tables } from './rows';

export const FORMAT = 'catholic-prayer-habit-tracker';
export const VERSION = 1;

export interface Backup {
  /** The local day on which it was made. */
  day: Day;
  tables: Tables;
}

/** FNV-1a over the values alone, so that spacing, line ends and the order of keys don't count. */
export function checksumOf(tables: Tables): string {
  let hash = 0x811c9dc5;
  for (const table of TABLE_NAMES) {
    const columns = columnsOf(table);
    for (const row of tables[table] as AnyRow[]) {
      const text = JSON.stringify(columns.map((column) => row[column]));
      for (let index = 0; index < text.length; index += 1) {
        hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
      }
    }
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** A row to a line, so that a person can read the file, and mend it. */
export function formatBackup(tables: Tables, { at, day }: Stamp): string {
  const header = {
    format: FORMAT,
    version: VERSION,
    exportedAt: at,
    day,
    checksum: checksumOf(tables),
  };
  const lists = TABLE_NAMES.map(
    (table) => `\n"${table}":[${tables[table].map((row) => `\n${JSON.stringify(row)}`).join()}]`,
  );
  return `${JSON.stringify(header).slice(0, -1)},"tables":{${lists.join()}\n}}\n`;
}
