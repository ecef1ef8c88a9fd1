// index.html runs this script before the app's bundle, so that SQLite starts while that loads.
import { proxy, wrap } from 'comlink';

import type { SqlDriver } from '../../../ports/sql';
import type { ContentFile, ContentSource } from './content-file';
import { takeTabLock } from './tab-lock';
import type { UserFile } from './user-file';

function startWorker<File>(name: 'user' | 'content') {
  const worker = new Worker('/generated/sql-worker.js', { type: 'module', name });
  // A worker whose script cannot be fetched never answers.
  const failure = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('The database could not start. Reload the page.'));
  });
  return { file: wrap<File>(worker), failure };
}

const driverOf = (file: SqlDriver): SqlDriver => ({
  query: (sql, parameters) => file.query(sql, parameters),
  close: () => file.close(),
});

function createSqlHost() {
  // A worker each, so that neither a download nor a search ever delays a tick.
  const user = startWorker<UserFile>('user');
  const content = startWorker<ContentFile>('content');
  let lock: Promise<boolean> | undefined;

  return {
    /** Whether this tab may use the databases. After a refusal it can ask again. */
    async claim() {
      const held = await (lock ??= takeTabLock());
      if (!held) lock = undefined;
      return held;
    },
    /** A failure here comes again, and is shown, when the app opens the database. */
    warmUp: () => Promise.allSettled([user.file.open(), content.file.warmUp()]),
    userFile: user.file,
    async openUser() {
      await Promise.race([user.file.open(), user.failure]);
      return driverOf(user.file);
    },
    async openContent(source: ContentSource, onProgress: (fraction: number) => void) {
      await Promise.race([content.file.open(source, proxy(onProgress)), content.failure]);
      return driverOf(content.file);
    },
  };
}

declare global {
  interface Window {
    sqlHost: ReturnType<typeof createSqlHost>;
  }
}

window.sqlHost = createSqlHost();
void window.sqlHost.claim().then((held) => (held ? window.sqlHost.warmUp() : undefined));
