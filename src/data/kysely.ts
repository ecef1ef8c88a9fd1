import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import type { SqlDriver, SqlValue } from '../ports/sql';

function kyselyDriver(sqlite: SqlDriver): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: (await sqlite.query(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('The SQL port does not stream.');
    },
  };
  const run = (statement: string) => async () => void (await sqlite.query(statement));
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: run('BEGIN IMMEDIATE'),
    commitTransaction: run('COMMIT'),
    // After a full disk SQLite has already rolled back, and saying so would hide the cause.
    rollbackTransaction: () => run('ROLLBACK')().catch(() => {}),
    destroy: () => sqlite.close(),
  };
}

/** Kysely lends the one connection to one query or transaction at a time. */
export function connect<Tables>(sqlite: SqlDriver): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => kyselyDriver(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
