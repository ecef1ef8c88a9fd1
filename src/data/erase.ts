import { sql } from 'kysely';

import type { UserDb } from './user-db';

/** Empties every table but the entitlement. SQLite names them, so a new one cannot be missed. */
export function eraseRecords(user: UserDb): Promise<void> {
  return user.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ name: string }>`
      SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'entitlement'
      ORDER BY rowid DESC`.execute(transaction);
    for (const { name } of rows) await sql`DELETE FROM ${sql.table(name)}`.execute(transaction);
  });
}

/** Deleting has overwritten the records. This hides how many there were. */
export async function shrinkFile(user: UserDb): Promise<void> {
  await sql`VACUUM`.execute(user);
}
