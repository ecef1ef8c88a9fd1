import type { ContentDb, ContentTables } from '../data/content-db';
import { connect } from '../data/kysely';
import { openUserDb } from '../data/open-user-db';
import type { UserDb } from '../data/user-db';
import type { Services } from './services';

/** What every thunk and endpoint is given. */
export interface Context {
  services: Services;
  user(): Promise<UserDb>;
  content(): Promise<ContentDb>;
}

/** Remembers success only, so that "Try again" really tries again. */
function openOnce<Db>(open: () => Promise<Db>): () => Promise<Db> {
  let opening: Promise<Db> | undefined;
  return () =>
    (opening ??= open().catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}

export function createContext(services: Services, onDownload: (fraction: number) => void): Context {
  const { databases } = services;
  return {
    services,
    user: openOnce(async () => openUserDb(await databases.openUser())),
    content: openOnce(async () => connect<ContentTables>(await databases.openContent(onDownload))),
  };
}
