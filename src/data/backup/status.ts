import { sql } from 'kysely';

import { COUNTED_TABLES, summarise, type Summary } from '../../domain/backup/summary';
import type { Day } from '../../domain/day';
import type { UserDb } from '../user-db';

export async function summariseRecords(user: UserDb): Promise<Summary> {
  const counts = COUNTED_TABLES.map(
    (table) => sql`(SELECT count(*) FROM ${sql.table(table)}) AS ${sql.id(table)}`,
  );
  const { rows } = await sql<Record<string, number>>`SELECT ${sql.join(counts)}`.execute(user);
  return summarise((table) => rows[0]?.[table] ?? 0);
}

/** The day of the import whose replaced data can still be brought back. */
export async function readReplacedDay(user: UserDb): Promise<Day | null> {
  return (await user.selectFrom('replacedData').select('day').executeTakeFirst())?.day ?? null;
}

export async function discardReplaced(user: UserDb): Promise<void> {
  await user.deleteFrom('replacedData').execute();
}

/** The first day after the last export on which something was recorded. */
export async function readFirstUnsavedDay(user: UserDb, lastExportDay: Day | null) {
  const since = lastExportDay ?? '';
  const { rows } = await sql<{ day: Day | null }>`
    SELECT min(day) AS day FROM (
      SELECT min(day) AS day FROM activeDay WHERE day > ${since}
      UNION ALL
      SELECT (SELECT day FROM journalEntry WHERE createdAt > ${since} AND day > ${since}
        ORDER BY createdAt LIMIT 1))`.execute(user);
  return rows[0]?.day ?? null;
}
