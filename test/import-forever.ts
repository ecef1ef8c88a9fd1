// A process that imports backups in turn until it is killed: node import-forever DATABASE BACKUP...
import { readFileSync, writeSync } from 'node:fs';

import { importBackup, readBackupFile } from '../src/data/backup/backup';
import { NOW, openTestUser } from './every-table';

async function main([path, ...files]) {
  const { sqlite, user } = await openTestUser(path);
  // The app's journal, and a cache so small that unfinished work spills into the file.
  sqlite.exec('PRAGMA journal_mode = TRUNCATE; PRAGMA cache_size = 5');
  const backups = await Promise.all(
    files.map((file) => readBackupFile(new Blob([readFileSync(file)]))),
  );
  writeSync(1, 'ready');
  for (;;) for (const backup of backups) await importBackup(user, backup, NOW);
}

void main(process.argv.slice(2));
