import {
  discardReplaced,
  readFirstUnsavedDay,
  readReplacedDay,
  summariseRecords,
} from '../data/backup/status';
import { eraseRecords, shrinkFile } from '../data/erase';
import type { Backup } from '../domain/backup/format';
import { summarise, type Summary } from '../domain/backup/summary';
import { stampAt, type Stamp } from '../domain/moment';
import { api, fromUser, inTransaction } from './api';
import { reloadUserData } from './boot';
import type { AppThunk } from './store';

// Thunks, not mutations: a whole backup should not sit in the store, and each has its own dialog.

/** The schemas and the HTML parser are not needed to start the app. */
const backupCode = () => import('../data/backup/backup');

export const stampNow =
  (): AppThunk<Stamp> =>
  (_dispatch, getState, { services }) =>
    stampAt(services.clock.now(), getState().session.settings.dayEndsAt);

export const exportBackup =
  (): AppThunk<Promise<'saved' | 'offered'>> =>
  async (dispatch, _getState, { services, user }) => {
    const { makeBackupFile } = await backupCode();
    return services.files.save(await makeBackupFile(await user(), dispatch(stampNow())));
  };

export interface ImportPreview {
  backup: Backup;
  altered: boolean;
  incoming: Summary;
  /** Null while `user.db` cannot be opened. */
  present: Summary | null;
}

/** Asks for a file and checks all of it, changing nothing. Null if none is chosen. */
export const chooseBackup =
  (): AppThunk<Promise<ImportPreview | null>> =>
  (_dispatch, getState, { services, user }) =>
    services.files.choose(async (file) => {
      const { readBackupFile } = await backupCode();
      const { altered, ...backup } = await readBackupFile(file);
      return {
        backup,
        altered,
        incoming: summarise((table) => backup.tables[table].length),
        present: getState().session.ready ? await summariseRecords(await user()) : null,
      };
    });

export const restoreBackup =
  (backup: Backup): AppThunk =>
  async (dispatch, _getState, { user }) => {
    const { importBackup } = await backupCode();
    await importBackup(await user(), backup, dispatch(stampNow()));
    await dispatch(reloadUserData());
  };

export const undoImport =
  (): AppThunk =>
  async (dispatch, _getState, { user }) => {
    const { bringBackReplaced } = await backupCode();
    await bringBackReplaced(await user(), dispatch(stampNow()));
    await dispatch(reloadUserData());
  };

export const eraseAllData =
  (): AppThunk =>
  async (dispatch, _getState, { services, user }) => {
    await services.files.clearCopies();
    await services.databases.userFile.eraseSetAside();
    await eraseRecords(await user());
    // The records are gone even if a full disk stops the file from being rewritten.
    await shrinkFile(await user()).catch(() => {});
    await dispatch(reloadUserData());
  };

export const backupApi = api.injectEndpoints({
  endpoints: (build) => ({
    replacedDay: build.query({ queryFn: fromUser(readReplacedDay), providesTags: ['Backup'] }),
    discardReplaced: build.mutation({
      queryFn: inTransaction(discardReplaced),
      invalidatesTags: ['Backup'],
    }),
    firstUnsavedDay: build.query({
      queryFn: fromUser(readFirstUnsavedDay),
      providesTags: ['Activity', 'Journal'],
    }),
  }),
});

export const { useReplacedDayQuery, useDiscardReplacedMutation, useFirstUnsavedDayQuery } =
  backupApi;
