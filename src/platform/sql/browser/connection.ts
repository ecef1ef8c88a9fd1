import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';

import type { SqlRow, SqlValue } from '../../../ports/sql';

const CACHED_STATEMENTS = 128;

function readRows(statement: PreparedStatement): SqlRow[] {
  const rows: SqlRow[] = [];
  let names: string[] | undefined;
  while (statement.step()) {
    // Read after the first step, which recompiles the statement if the schema has changed.
    names ??= statement.getColumnNames();
    const row: SqlRow = {};
    names.forEach((name, index) => (row[name] = statement.get(index) as SqlValue));
    rows.push(row);
  }
  return rows;
}

/** A worker's one connection. It keeps the statements that it used last compiled. */
export function createConnection() {
  const statements = new Map<string, PreparedStatement>();
  let db: Database | undefined;

  function keep(sql: string, statement: PreparedStatement) {
    statements.set(sql, statement);
    for (const [oldestSql, oldest] of statements) {
      if (statements.size <= CACHED_STATEMENTS) break;
      statements.delete(oldestSql);
      oldest.finalize();
    }
  }

  return {
    /** Does nothing if the connection is open already. */
    connect(open: () => Database) {
      db ??= open();
    },

    query(sql: string, parameters: readonly SqlValue[] = []): SqlRow[] {
      if (!db) throw new Error('The database is not open.');
      const statement = statements.get(sql) ?? db.prepare(sql);
      statements.delete(sql);
      try {
        if (parameters.length > 0) statement.bind(parameters);
        const rows = readRows(statement);
        keep(sql, statement.reset(true));
        return rows;
      } catch (error) {
        statement.finalize();
        throw error;
      }
    },

    close() {
      statements.clear();
      db?.close();
      db = undefined;
    },
  };
}
