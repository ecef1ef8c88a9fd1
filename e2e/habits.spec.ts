import { expect, onboard, openApp, test } from './support/app';
import { press, radio } from './support/controls';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await onboard(page, ['Rosary']);
  await press(page, 'Manage habits');
});

test('a taken name is refused beside its field, and repeated saves make one habit', async ({
  page,
}) => {
  await press(page, 'New habit');
  await page.getByRole('textbox', { name: 'Name' }).fill('rosary ');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('You already have a habit named “Rosary”.');

  await page.getByRole('textbox', { name: 'Name' }).fill('Holy hour');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await press(page, 'More often');
  await page.getByRole('button', { name: 'Save' }).evaluate((save: HTMLElement) => {
    for (let tap = 0; tap < 10; tap++) save.click();
  });
  await expect(page.getByRole('button', { name: 'Holy hour Twice a week' })).toHaveCount(1);
});

test('the readings become a habit of Scripture that they tick', async ({ page }) => {
  await page.goto('/readings');
  await press(page, 'Make this a habit');
  await expect(radio(page, 'Scripture')).toBeChecked();
  await press(page, 'Save');
  await expect(page.getByText('This ticks “Daily readings” for today.')).toBeVisible();
});

test('typed changes are not lost without a question', async ({ page }) => {
  await press(page, 'New habit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Holy hour');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Holy hour');
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Habits' })).toBeVisible();
});

test('a suggestion is added and moved to the top of Today', async ({ page }) => {
  await press(page, 'Add Angelus');
  await press(page, 'Reorder');
  await press(page, 'Move Angelus up');
  await press(page, 'Back');
  await expect(page.getByRole('checkbox')).toHaveText([/^Angelus/, /^Rosary/]);
});

test('deleting offers to archive, and an archived habit comes back with its history', async ({
  page,
}) => {
  const openRosary = () => press(page, 'Rosary Every day');
  const monday = page.getByRole('checkbox', { name: 'Monday, January 11' });
  await openRosary();
  await monday.click();
  await expect(page.getByRole('checkbox', { name: 'Friday, January 15' })).toBeDisabled();
  await press(page, 'Delete');
  await press(page, 'Archive instead');
  await press(page, 'Restore Rosary');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeHidden();
  await openRosary();
  await expect(monday).toBeChecked();
  await press(page, 'Delete');
  await press(page, 'Delete habit and ticks');
  await expect(page.getByRole('button', { name: 'Add Rosary' })).toBeVisible();
});
