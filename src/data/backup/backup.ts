import { formatBackup, type Backup } from '../../domain/backup/format';
import { parseBackup } from '../../domain/backup/parse';
import type { Tables } from '../../domain/backup/rows';
import { hasRecords } from '../../domain/backup/summary';
import type { Stamp } from '../../domain/moment';
import { Refusal } from '../../domain/refusal';
import type { ChosenFile, OutgoingFile } from '../../ports/files';
import { writeSettings } from '../settings';
import type { UserDb } from '../user-db';
import { discardReplaced, summariseRecords } from './status';
import { readTables, replaceTables } from './tables';

const LARGEST_MEGABYTES = 100;

export async function makeBackupFile(user: UserDb, now: Stamp): Promise<OutgoingFile> {
  return {
    name: `prayer-backup-${now.day}.json`,
    mimeType: 'application/json',
    contents: formatBackup(await user.transaction().execute(readTables), now),
  };
}

export async function readBackupFile(file: ChosenFile) {
  if (file.size > LARGEST_MEGABYTES * 1e6) {
    throw new Refusal(`The file is larger than ${LARGEST_MEGABYTES} MB, the most a backup can be.`);
  }
  return parseBackup(await file.arrayBuffer());
}

async function exchange(user: UserDb, tables: Tables, now: Stamp) {
  await discardReplaced(user);
  if (hasRecords(await summariseRecords(user))) {
    const backup = formatBackup(await readTables(user), now);
    await user.insertInto('replacedData').values({ id: 1, day: now.day, backup }).execute();
  }
  await replaceTables(user, tables);
}

/** Replaces the person's records and keeps what it replaced, both or neither. */
export function importBackup(user: UserDb, backup: Backup, now: Stamp): Promise<void> {
  return user.transaction().execute(async (transaction) => {
    await exchange(transaction, backup.tables, now);
    await writeSettings(transaction, { onboarded: true, lastExportDay: backup.day });
  });
}

/** The present records take the place of those brought back, so this too can be undone. */
export function bringBackReplaced(user: UserDb, now: Stamp): Promise<void> {
  return user.transaction().execute(async (transaction) => {
    const kept = await transaction.selectFrom('replacedData').select('backup').executeTakeFirst();
    if (!kept) throw new Refusal('There is no replaced data to bring back.');
    // It came out of this very database, so no rule for files may stand in its way.
    await exchange(transaction, (JSON.parse(kept.backup) as Backup).tables, now);
  });
}
