import { createConnection } from './connection';
import { lazyPool } from './pool';
import { eraseSetAside, listSetAside, readSetAside, writeSetAside } from './set-aside';

const NAME = '/user.db';

export type UserFile = ReturnType<typeof userFile>;

export function userFile() {
  // The database and its journal.
  const getPool = lazyPool('user', 2);
  const { connect, query, close: disconnect } = createConnection();
  let isOpen = false;

  async function open() {
    const pool = await getPool();
    if (isOpen) return;
    connect(() => new pool.OpfsSAHPoolDb(NAME));
    // Only this worker has the file, so SQLite need not check it again before each statement.
    query('PRAGMA locking_mode = EXCLUSIVE');
    // A write-ahead log would keep deleted text. This journal is emptied by every commit.
    query('PRAGMA journal_mode = TRUNCATE');
    query('PRAGMA synchronous = FULL');
    query('PRAGMA temp_store = MEMORY');
    isOpen = true;
  }

  function close() {
    isOpen = false;
    disconnect();
  }

  const read = async (name = NAME) => (await getPool()).exportFile(name) as Uint8Array<ArrayBuffer>;

  async function setAside(newName: string) {
    close();
    const pool = await getPool();
    // The copies are whole on disk before the pool lets go of the database and its journal.
    for (const name of pool.getFileNames()) {
      const bytes = await read(name);
      if (bytes.length > 0) await writeSetAside(name.replace(NAME, newName), bytes);
    }
    for (const name of pool.getFileNames()) pool.unlink(name);
  }

  return { open, query, close, read, setAside, listSetAside, readSetAside, eraseSetAside };
}
