import type { ContentDb, ContentTables } from '../data/content-db';
import { connect } from '../data/kysely';
import { openUserDb, watchForDamage } from '../data/open-user-db';
import type { UserDb } from '../data/user-db';
import type { Services } from './services';

/** What every thunk and endpoint is given. */
export interface Context {
  services: Services;
  user(): Promise<UserDb>;
  content(): Promise<ContentDb>;
  /** Makes `user` open the file afresh. */
  forgetUser(): void;
  /** How many times the person's records have been changed. */
  writes: number;
  /** Is told when a statement finds `user.db` damaged. */
  onDamage?: (error: unknown) => void;
}

/** Remembers success only, so that "Try again" really tries again. */
function openOnce<Db>(open: () => Promise<Db>) {
  let opening: Promise<Db> | undefined;
  const forget = () => (opening = undefined);
  const get = () =>
    (opening ??= open().catch((error: unknown) => {
      forget();
      throw error;
    }));
  return { get, forget };
}

export function createContext(services: Services, onDownload: (fraction: number) => void): Context {
  const { databases } = services;
  const user = openOnce(async () =>
    openUserDb(watchForDamage(await databases.openUser(), (error) => context.onDamage?.(error))),
  );
  const content = openOnce(async () =>
    connect<ContentTables>(await databases.openContent(onDownload)),
  );
  const context: Context = {
    services,
    user: user.get,
    content: content.get,
    forgetUser: user.forget,
    writes: 0,
  };
  return context;
}
