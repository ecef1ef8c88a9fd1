import { truncateSync, writeFileSync } from 'node:fs';

import { fillEveryTable, NOW, openTestUser } from '../test/every-table';
import { makeBackupFile } from '../src/data/backup/backup';
import { expect, moveClock, onboard, openApp, skipOnboarding, test } from './support/app';
import { button } from './support/controls';
import { chooseFile, download, VERSION_1 } from './support/files';
import { storedText } from './support/sql-site';

async function exportBackup(page) {
  await button(page, /^Export a backup/).click();
  await expect(page.getByRole('dialog')).toContainText('readable form');
  return download(page, 'Export');
}

async function openSettingsWithRosary(page) {
  await openApp(page);
  await onboard(page, ['Rosary']);
  await page.getByRole('checkbox', { name: 'Rosary' }).click();
  await button(page, 'Settings').click();
}

async function expectOnlyTheRosary(page) {
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { name: 'Rosary' })).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
}

test('five years come back after export and erase, without a restart', async ({ page }) => {
  const { user } = await openTestUser();
  await fillEveryTable(user, { days: 5 * 365, habits: 15 });
  const { contents } = await makeBackupFile(user, NOW);

  async function restore(file) {
    await skipOnboarding(page);
    await button(page, 'Settings').click();
    await chooseFile(page, /^Import a backup/, file);
    await expect(page.getByRole('row', { name: 'Journal entries 1,826' })).toBeVisible();
    await button(page, 'Restore').click();
    await button(page, 'Back').click();
    await expect(page.getByRole('checkbox', { name: 'Morning Prayer' })).toBeChecked();
    await button(page, 'Settings').click();
  }

  await openApp(page);
  await restore(contents);
  const exported = await exportBackup(page);
  expect(exported.name).toBe('prayer-backup-2027-01-14.json');

  const isOnDisk = async (words) => (await storedText(page, 'user')).includes(words);
  // The file cannot be read while the day of the export is being written to it.
  await expect(async () => expect(await isOnDisk('candle')).toBe(true)).toPass();
  await button(page, /^Erase all data/).click();
  await expect(page.getByRole('dialog')).toContainText('Your subscription is kept');
  await button(page, 'Erase everything').click();
  await expect(page).toHaveURL('/onboarding');
  expect(await isOnDisk('candle')).toBe(false);

  await restore(exported.bytes);
  const { bytes } = await exportBackup(page);
  expect(JSON.parse(bytes).tables).toEqual(JSON.parse(contents).tables);
});

test('a bad file is refused with its cause and changes nothing', async ({ page }, testInfo) => {
  const huge = testInfo.outputPath('huge.json');
  writeFileSync(huge, VERSION_1);
  truncateSync(huge, 101e6);

  await openSettingsWithRosary(page);
  for (const [file, cause] of [
    [VERSION_1.slice(0, 5000), 'cut short'],
    [VERSION_1.replace('"version":1', '"version":2'), 'Update the app'],
    [VERSION_1.replace('2020-02-29', '2021-02-29'), 'keptDay, row 1'],
    [{ path: huge }, 'larger than 100 MB'],
  ]) {
    await chooseFile(page, /^Import a backup/, file);
    await expect(page.getByRole('dialog', { name: 'Backup could not be read' })).toContainText(
      cause,
    );
    await button(page, 'Close').click();
  }
  await page.reload();
  await expectOnlyTheRosary(page);
});

test('a file saved again on Windows, with no extension, imports and can be undone', async ({
  page,
}) => {
  await openSettingsWithRosary(page);
  await chooseFile(page, /^Import a backup/, `\uFEFF${VERSION_1.replaceAll('\n', '\r\n')}`);
  await expect(page.getByRole('row', { name: 'Habits 1 3' })).toBeVisible();
  await expect(page.getByText('edited or damaged')).toBeHidden();
  await button(page, 'Replace my records').click();
  await expect(button(page, /^Day ends at/)).toContainText('2:00');

  await button(page, /^Bring back the replaced data/).click();
  await button(page, 'Bring it back').click();
  await expect(button(page, /^Day ends at/)).toContainText('Midnight');
  await expectOnlyTheRosary(page);
});

test('an altered file is pointed out, and Cancel leaves everything', async ({ page }) => {
  await openSettingsWithRosary(page);
  await chooseFile(page, /^Import a backup/, VERSION_1.replace('Deo gratias', 'Deo gratibs'));
  await expect(page.getByText('edited or damaged')).toBeVisible();
  await button(page, 'Cancel').click();
  await expectOnlyTheRosary(page);
});

test('Settings remembers the day of the last export', async ({ page }) => {
  await openSettingsWithRosary(page);
  await expect(page.getByText('Never exported')).toBeVisible();
  await moveClock(page, '2027-02-20T09:00:00-05:00');
  await exportBackup(page);
  await expect(page.getByText('Last exported February 20, 2027')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Last exported February 20, 2027')).toBeVisible();
});

test('onboarding can restore from a backup', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, 'Restore from a backup', VERSION_1);
  await button(page, 'Restore').click();
  await expect(page.getByRole('checkbox', { name: 'Morning Prayer' })).toBeChecked();
});

test('Today suggests an export after a month, and waits another if declined', async ({ page }) => {
  const suggestion = page.getByText('since January 14, 2027 is only on this device');
  await openSettingsWithRosary(page);
  await expectOnlyTheRosary(page);
  await expect(suggestion).toBeHidden();
  await moveClock(page, '2027-02-14T09:00:00-05:00');
  await button(page, 'Not now').click();
  await expect(suggestion).toBeHidden();
  await moveClock(page, '2027-03-17T09:00:00-04:00');
  await expect(suggestion).toBeVisible();
  await exportBackup(page);
  await expect(suggestion).toBeHidden();
});
