import initSqlite, { type SAHPoolUtil, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';

const RETRY_MS = 25;
const PATIENCE_MS = 5000;

async function install(sqlite: Sqlite3Static, name: string, capacity: number) {
  const options = {
    name,
    initialCapacity: capacity,
    // Without this, a pool that fails to open is deleted.
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
    verbosity: 0 as const,
  };
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      const pool = await sqlite.installOpfsSAHPoolVfs(options);
      // A first visit may have been cut short before the pool had all its files.
      await pool.reserveMinimumCapacity(capacity);
      return pool;
    } catch (error) {
      // After a reload, the last page's worker can outlive its lock and still have the files open.
      if (!(error instanceof DOMException) || performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

/** Loads SQLite at once, but touches no file until the function that it returns is called. */
export function lazyPool(name: string, capacity: number): () => Promise<SAHPoolUtil> {
  const loading = initSqlite();
  let pool: Promise<SAHPoolUtil> | undefined;
  return () =>
    (pool ??= loading
      .then((sqlite) => install(sqlite, name, capacity))
      .catch((error: unknown) => {
        pool = undefined;
        throw error;
      }));
}
