import type { DatabaseSync } from 'node:sqlite';

import type { SqlDriver, SqlRow, SqlValue } from '../../ports/sql';

// node:sqlite binds every number as a real, where the app's drivers keep whole numbers whole.
const bindable = (value: SqlValue) =>
  typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;

/** The driver for tools and tests. */
export function nodeDriver(db: DatabaseSync): SqlDriver {
  return {
    async query(sql, parameters = []) {
      const rows = db.prepare(sql).all(...parameters.map(bindable));
      // node:sqlite's rows have no prototype, unlike those of the other drivers.
      return Array.from(rows, (row) => ({ ...row }) as SqlRow);
    },
    async close() {
      db.close();
    },
  };
}
