import { writeEntitlement } from '../data/entitlement';
import type { Backup } from '../domain/backup/format';
import { newId } from '../domain/id';
import { Refusal } from '../domain/refusal';
import { confirmOwner } from '../ports/phone';
import { api, withContext } from './api';
import { restoreBackup, stampNow } from './backup';
import { openSession } from './boot';
import type { AppThunk } from './store';

/** Hands over `user.db` byte for byte or, given its name, a file that was set aside. */
export const saveDatabaseFile =
  (name?: string): AppThunk =>
  async (_dispatch, _getState, { services }) => {
    const { phone } = services;
    const { userFile } = services.databases;
    // Whether the app lock was on is written in the very file that cannot be read.
    if (phone && !(await confirmOwner(phone.deviceAuth, 'Save your records'))) {
      throw new Refusal('Your phone did not confirm that it is you.');
    }
    await services.files.save({
      name: name ?? 'prayer-records.db',
      mimeType: 'application/octet-stream',
      contents: await (name ? userFile.readSetAside(name) : userFile.read()),
    });
  };

/** Sets aside a `user.db` that cannot be used, and starts another: empty, or from a backup. */
export const startAgain =
  (backup?: Backup): AppThunk =>
  async (dispatch, getState, { services, user, forgetUser }) => {
    const { day, at } = dispatch(stampNow());
    await services.databases.userFile
      .setAside(`prayer-records-${day}-${newId().slice(0, 6)}.db`)
      .finally(forgetUser);
    // If the damage came to light after launch, the subscription had already been read.
    await writeEntitlement(await user(), getState().session.entitlement, at);
    if (backup) await dispatch(restoreBackup(backup));
    await dispatch(openSession());
  };

export const { useSetAsideFilesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    setAsideFiles: build.query({
      queryFn: withContext(({ services }) => services.databases.userFile.listSetAside()),
      providesTags: ['Backup'],
    }),
  }),
});
