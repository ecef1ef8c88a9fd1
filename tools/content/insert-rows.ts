import type { DatabaseSync, SQLInputValue } from 'node:sqlite';

import type { Insertable } from 'kysely';

import type { ContentTables } from '../../src/data/content-db';

/** Every row must have the same columns as the first. */
export function insertRows<Table extends keyof ContentTables & string>(
  sqlite: DatabaseSync,
  table: Table,
  rows: readonly Insertable<ContentTables[Table]>[],
): void {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const insert = sqlite.prepare(
    `INSERT INTO "${table}" (${columns.map((column) => `"${column}"`).join(', ')})
     VALUES (${columns.map((column) => `:${column}`).join(', ')})`,
  );
  sqlite.exec('SAVEPOINT insertRows');
  for (const row of rows) insert.run(row as Record<string, SQLInputValue>);
  sqlite.exec('RELEASE insertRows');
}
