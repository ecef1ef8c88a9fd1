import type { DatabaseSync } from 'node:sqlite';

import type { SqlDriver, SqlRow } from '../../ports/sql';

/** The driver for tools and tests. */
export function nodeDriver(db: DatabaseSync): SqlDriver {
  return {
    async query(sql, parameters = []) {
      const rows = db.prepare(sql).all(...parameters);
      // node:sqlite's rows have no prototype, unlike those of the other drivers.
      return rows.map((row) => ({ ...row }) as SqlRow);
    },
    async close() {
      db.close();
    },
  };
}
