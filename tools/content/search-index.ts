import type { DatabaseSync } from 'node:sqlite';

import type { ContentTables } from '../../src/data/content-db';
import { foldText } from '../../src/domain/search/fold';

/** Creates a contentless FTS5 table of folded text, whose `rowid` is each item's `position`. */
export function createSearchIndex<
  Table extends keyof ContentTables & string,
  Item extends { position: number },
>(
  sqlite: DatabaseSync,
  table: Table,
  items: readonly Item[],
  columns: Record<Exclude<keyof ContentTables[Table], 'rowid'>, (item: Item) => string>,
): void {
  const names = Object.keys(columns).join(', ');
  const readers = Object.values<(item: Item) => string>(columns);
  sqlite.exec(`CREATE VIRTUAL TABLE ${table} USING fts5(${names}, content = '')`);
  const insert = sqlite.prepare(
    `INSERT INTO ${table} (rowid, ${names}) VALUES (?${', ?'.repeat(readers.length)})`,
  );
  sqlite.exec('SAVEPOINT searchIndex');
  for (const item of items) {
    insert.run(BigInt(item.position), ...readers.map((read) => foldText(read(item))));
  }
  sqlite.exec(`RELEASE searchIndex; INSERT INTO ${table} (${table}) VALUES ('optimize')`);
}
