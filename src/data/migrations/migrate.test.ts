import { DatabaseSync } from 'node:sqlite';

import { nodeDriver } from '../../platform/sql/node-driver';
import { connect } from '../kysely';
import { migrate, NewerDatabaseError } from './migrate';

const first = () => ['CREATE TABLE a (x)'];

function emptyDatabase() {
  const sqlite = new DatabaseSync(':memory:');
  const state = () => ({
    version: sqlite.prepare('PRAGMA user_version').get().user_version,
    tables: sqlite.prepare('SELECT group_concat(name) AS names FROM sqlite_schema').get().names,
  });
  return { user: connect(nodeDriver(sqlite)), state };
}

test('only the missing migrations run', async () => {
  const { user, state } = emptyDatabase();
  await migrate(user, [first]);
  await migrate(user, [first, () => ['CREATE TABLE b (x)']]);
  expect(state()).toEqual({ version: 2, tables: 'a,b' });
});

test('a migration that fails leaves nothing of itself', async () => {
  const { user, state } = emptyDatabase();
  await expect(migrate(user, [first, () => ['CREATE TABLE b (x)', 'NOT SQL']])).rejects.toThrow(
    'syntax',
  );
  expect(state()).toEqual({ version: 1, tables: 'a' });
});

test('a newer database is refused untouched', async () => {
  const { user, state } = emptyDatabase();
  await migrate(user, [first, () => []]);
  await expect(migrate(user, [first])).rejects.toThrow(NewerDatabaseError);
  expect(state()).toEqual({ version: 2, tables: 'a' });
});
