import { createConnection } from './connection';
import { lazyPool } from './pool';

export type UserFile = ReturnType<typeof userFile>;

export function userFile() {
  // The database and its journal.
  const getPool = lazyPool('user', 2);
  const { connect, query, close } = createConnection();

  async function open() {
    const pool = await getPool();
    connect(() => new pool.OpfsSAHPoolDb('/user.db'));
    // Only this worker has the file, so SQLite need not check it again before each statement.
    query('PRAGMA locking_mode = EXCLUSIVE');
    // A write-ahead log would keep deleted text. This journal is emptied by every commit.
    query('PRAGMA journal_mode = TRUNCATE');
    query('PRAGMA synchronous = FULL');
    query('PRAGMA temp_store = MEMORY');
  }

  return { open, query, close };
}
