import type { Page } from '@playwright/test';
import { DatabaseSync } from 'node:sqlite';

import { makeBackupFile } from '../src/data/backup/backup';
import { openUserDb } from '../src/data/open-user-db';
import { nodeDriver } from '../src/platform/sql/node-driver';
import { writeSampleHistory, type History } from '../test/sample-history';

export async function sampleBackup(history: History) {
  const user = await openUserDb(nodeDriver(new DatabaseSync(':memory:')));
  await writeSampleHistory(user, history);
  const day = history.lastDay;
  const { contents, ...file } = await makeBackupFile(user, { day, at: `${day}T12:00:00.000Z` });
  return { ...file, buffer: Buffer.from(contents) };
}

/** Restores a backup of a sample history on a first visit, waits for the texts, and subscribes. */
export async function becomeSampleUser(page: Page, history: History) {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press('Restore from a backup'),
  ]);
  await chooser.setFiles(await sampleBackup(history));
  await press('Restore');
  await page.getByText('Today’s Gospel').waitFor();
  await page.goto('/paywall');
  await press('Subscribe');
  await page.waitForURL(({ pathname }) => pathname !== '/paywall');
}
