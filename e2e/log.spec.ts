import { readFile } from 'node:fs/promises';

import { expect, onboard, openApp, test } from './support/app';
import { press } from './support/controls';

const field = (page, name) => page.getByRole('textbox', { name });
const month = (page, name) => page.getByRole('group', { name });

test.beforeEach(async ({ page }) => {
  await openApp(page, { at: '2027-01-17T12:00:00-05:00' });
  await onboard(page, ['Mass']);
});

test('acceptance 7: a Service entry of 25 hours is rejected, and nothing is saved', async ({
  page,
}) => {
  await page.goto('/log');
  await press(page, 'Add entry');
  await page.getByRole('radio', { name: 'Service' }).click();
  for (const [hours, message] of [
    ['25', 'Hours must be more than 0 and no more than 24.'],
    ['2x', 'Enter the hours as a number, such as 2 or 1.5.'],
    ['0', 'Hours must be more than 0 and no more than 24.'],
  ]) {
    await field(page, 'Hours').fill(hours);
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page).toHaveURL('/log');
  await page.reload();
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('ten taps on Save make one entry, which can be edited and exported', async ({ page }) => {
  await page.goto('/log/new?type=service');
  await field(page, 'Hours').fill('1,5');
  await field(page, 'Note').fill('=Soup kitchen');
  await page.getByRole('button', { name: 'Save' }).evaluate((save: HTMLElement) => {
    for (let tap = 0; tap < 10; tap++) save.click();
  });
  await expect(month(page, 'January 2027')).toContainText('1.5Service hours');

  await press(page, /Soup kitchen/);
  await field(page, 'Hours').fill(' 2.5 ');
  await press(page, 'Save');
  await expect(month(page, 'January 2027')).toContainText('2.5Service hours');

  await press(page, 'Export hours');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect(download.suggestedFilename()).toBe('service-hours-2026-01-17-to-2027-01-17.csv');
  expect(await readFile(await download.path(), 'utf8')).toBe(
    `\uFEFFDate,Type,Hours,Note\r\n2027-01-17,Service,2.5,"'=Soup kitchen"\r\nTotal,,2.5,\r\n`,
  );
});

test('a Mass records Communion and ticks its habit, until it is deleted', async ({ page }) => {
  const habit = page.getByRole('checkbox', { name: 'Mass', exact: true });
  await page.goto('/log/new?type=mass');
  await expect(field(page, 'Hours')).toHaveValue('1');
  await page.getByRole('checkbox', { name: 'I received Holy Communion' }).click();
  await press(page, 'Save');
  await expect(month(page, 'January 2027')).toContainText('1Mass1Communion0Service hours');
  await page.goto('/');
  await expect(habit).toBeChecked();

  await page.goto('/log');
  await press(page, /Mass and Communion/);
  await press(page, 'Delete entry');
  await press(page, 'Delete');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await page.goto('/');
  await expect(habit).not.toBeChecked();
});
