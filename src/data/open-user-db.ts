import type { SqlDriver } from '../ports/sql';
import { connect } from './kysely';
import { migrate } from './migrations/migrate';
import type { UserDb, UserTables } from './user-db';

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
