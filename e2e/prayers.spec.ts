import type { Page } from '@playwright/test';

import { expect, moveClock, onboard, openApp, test } from './support/app';
import { press } from './support/controls';

async function open(page: Page, path: string, at?: string) {
  await openApp(page, { at });
  await onboard(page, ['Morning Prayer']);
  await page.goto(path);
}

test('praying Morning Prayer from Today ticks it', async ({ page }) => {
  await open(page, '/');
  await press(page, 'Pray: Morning Prayer');
  await expect(page.getByText('Angel of God, my guardian dear')).toBeVisible();
  await press(page, 'I have prayed this');
  await expect(page.getByRole('checkbox', { name: 'Morning Prayer' })).toBeChecked();
});

test('a prayer is found by its words, starred, and then on the Pray tab', async ({ page }) => {
  await open(page, '/prayers');
  await page.getByRole('searchbox').fill('never was it known');
  await press(page, /^The Memorare/);
  await page.getByRole('checkbox', { name: 'Favourite' }).click();
  await expect(page.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  await page.goto('/pray');
  await press(page, /^The Memorare/);
  await page.getByRole('radio', { name: 'Latin' }).click();
  await expect(page.getByText('Memorare, o piissima')).toBeVisible();
});

test('an Angelus habit leads to the Regina Caeli at Easter, and is ticked by it', async ({
  page,
}) => {
  await open(page, '/prayers/angelus', '2027-03-27T12:00:00-04:00');
  await press(page, 'Make this a habit');
  await press(page, 'Save');
  await expect(page).not.toHaveURL(/habits\/new/);

  await openApp(page, { at: '2027-03-28T12:00:00-04:00' });
  await press(page, 'Pray: The Angelus');
  await expect(page.getByRole('heading', { name: 'Regina Caeli' })).toBeVisible();
  await press(page, 'I have prayed this');
  await expect(page.getByRole('checkbox', { name: 'The Angelus' })).toBeChecked();
});

test('the examen goes a step at a time', async ({ page }) => {
  await open(page, '/prayers/examen');
  for (const name of ['Give thanks', 'Ask for light', 'Walk through the day', 'Ask pardon']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await press(page, 'Next');
  }
  await press(page, 'Finish');
  await expect(page.getByRole('alert')).toContainText('Your prayer is recorded');
});

test('silence stops while paused, and ends at the chosen length', async ({ page }) => {
  await open(page, '/prayers/silent-prayer');
  await page.getByRole('radio', { name: '20 min' }).click();
  await press(page, 'Begin');
  await press(page, 'Pause');
  await moveClock(page, '2027-01-14T10:00:00-05:00');
  await press(page, 'Resume');
  await moveClock(page, '2027-01-14T10:05:20-05:00');
  await expect(page.getByRole('timer')).toHaveText('15 minutes left');
  await moveClock(page, '2027-01-14T13:00:00-05:00');
  await expect(page.getByRole('timer')).toHaveText('20 minutes of silence');
});

test('an address that names nothing says so', async ({ page }) => {
  await open(page, '/prayers/constructor');
  await expect(page.getByText('No such prayer')).toBeVisible();
  for (const path of ['/chaplets/none', '/chaplets/none/pray']) {
    await page.goto(path);
    await expect(page.getByText('No such chaplet')).toBeVisible();
  }
});
