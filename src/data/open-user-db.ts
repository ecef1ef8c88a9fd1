import { isDamage, type SqlDriver } from '../ports/sql';
import { connect } from './kysely';
import { migrate } from './migrations/migrate';
import type { UserDb, UserTables } from './user-db';

/**
 * Checking the whole file at launch would take longer with each year of records, so damage deep
 * in it is found by the first statement that meets it.
 */
export const watchForDamage = (
  sqlite: SqlDriver,
  onDamage: (error: unknown) => void,
): SqlDriver => ({
  query: (sql, parameters) =>
    sqlite.query(sql, parameters).catch((error: unknown) => {
      if (isDamage(error)) onDamage(error);
      throw error;
    }),
  close: () => sqlite.close(),
});

export async function openUserDb(sqlite: SqlDriver): Promise<UserDb> {
  await Promise.all([
    sqlite.query('PRAGMA foreign_keys = ON'),
    // What a person deletes is overwritten in the file, not merely unlinked.
    sqlite.query('PRAGMA secure_delete = ON'),
  ]);
  const user = connect<UserTables>(sqlite);
  await migrate(user);
  return user;
}
