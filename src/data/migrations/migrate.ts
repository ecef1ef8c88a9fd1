import { sql } from 'kysely';

import type { UserDb } from '../user-db';
import { firstRelease } from './001-first-release';

type Migration = () => string[];

/** A migration's number is its place here, from 1. A released one is never edited. */
const MIGRATIONS: readonly Migration[] = [firstRelease];

export class NewerDatabaseError extends Error {}

/** Each migration and its version number are written together or not at all. */
export async function migrate(user: UserDb, migrations = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(user);
  const version = rows[0]?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError('Your records were saved by a newer version of this app.');
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await user.transaction().execute(async (transaction) => {
      for (const statement of [...migration(), `PRAGMA user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
