import { makeBackupFile } from '../src/data/backup/backup';
import { eachDay } from '../src/domain/day';
import { formatWeekdayDate } from '../src/domain/day-format';
import { NOW, openTestUser } from '../test/every-table';
import { writeSampleHistory } from '../test/sample-history';
import {
  expect,
  moveClock,
  onboard,
  openApp,
  skipOnboarding,
  subscribe,
  test,
} from './support/app';
import { button } from './support/controls';
import { chooseFile } from './support/files';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function tick(page, name) {
  const box = page.getByRole('checkbox', { name: new RegExp(`^${name}\\b`) });
  await box.click();
  await expect(box).toBeChecked();
}

async function openWithHistory(page, days) {
  const { user } = await openTestUser();
  await writeSampleHistory(user, { lastDay: NOW.day, days, habits: 3 });
  await user
    .insertInto('planRun')
    .values({
      id: 'run',
      planId: 'withdrawn',
      startDay: '2027-01-01',
      completedDay: '2027-01-13',
      current: 0,
    })
    .execute();
  await openApp(page);
  await skipOnboarding(page);
  await subscribe(page);
  await button(page, 'Settings').click();
  await chooseFile(page, /^Import/, (await makeBackupFile(user, NOW)).contents);
  await button(page, 'Restore').click();
  await button(page, 'Back').click();
  await openTab(page, 'Progress');
  await expect(page.getByText(`${days} days of prayer`)).toBeVisible();
}

test('a tick on the fortieth day shows tier 2 and 0 days', async ({ page }) => {
  test.slow();
  await openApp(page);
  await onboard(page, ['Rosary']);
  await button(page, 'Manage habits').click();
  await button(page, 'Rosary Every day').click();
  for (const day of eachDay({ first: '2026-12-06', last: '2027-01-13' }).reverse()) {
    if (day === '2026-12-31') await button(page, 'Previous month').click();
    await tick(page, formatWeekdayDate(day));
  }
  await page.goto('/progress');
  await expect(page.getByText('Tier 1 · 39 of 40 days')).toBeVisible();

  await openTab(page, 'Today');
  await tick(page, 'Rosary');
  await openTab(page, 'Progress');
  await expect(page.getByText('Tier 2 · 0 of 40 days')).toBeVisible();
  const progress = page.getByRole('main').filter({ hasText: 'Cross Journey' });
  await expect(progress.getByRole('img', { name: 'Daily Cup, 100% full' })).toBeVisible();
  await button(page, '1 cross finished').click();
  await expect(page.getByRole('img', { name: 'olive wood, 40 of 40' })).toBeVisible();
  await button(page, 'Close').click();

  await moveClock(page, '2027-01-16T09:00:00-05:00');
  await expect(page.getByRole('img', { name: 'Bonsai, seed', exact: true })).toBeVisible();
  await expect(page.getByText('Best so far').locator('..')).toContainText('Grown tree');
});

test('a plant says what earned it, by touch and in the list', async ({ page }) => {
  await openWithHistory(page, 120);
  await button(page, /^A reading plan/).click();
  await expect(page.getByText('Olive tree, planted January 13, 2027')).toBeVisible();
  await button(page, 'Show list').click();
  await button(page, 'Earlier plants').click();
  await expect(page.getByText('Ten chapters, ending with Genesis 10')).toBeVisible();
  await expect(button(page, 'Earlier plants')).toBeDisabled();
});

test('the drawings stir, but not under reduce motion', async ({ page }) => {
  const leaning = page.getByRole('img', { name: /^Bonsai/ }).locator('[style*="rotate"]');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page);
  await skipOnboarding(page);
  await openTab(page, 'Progress');
  await expect(leaning).toHaveAttribute('style', /rotate\(-?\d\.\d+deg/);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(leaning).toHaveCount(0);
});

test('analytics are locked, and say what to do when there is nothing yet', async ({ page }) => {
  await openApp(page, { at: '2027-02-20T09:00:00-05:00' });
  await skipOnboarding(page);
  await openTab(page, 'Progress');
  await button(page, 'Analytics').click();
  await expect(page).toHaveURL(/\/paywall/);
  await subscribe(page);
  await page.getByRole('radio', { name: 'Season' }).click();
  await expect(page.getByText('This Lent')).toBeVisible();
  await expect(page.getByText('Habits that you add on Today appear here.')).toBeVisible();
});

test('a chart gives its values on touch and in words', async ({ page }) => {
  await openWithHistory(page, 400);
  await button(page, 'Analytics').click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await button(page, 'Earlier year').click();
  const scripture = page.getByRole('region', { name: 'Scripture' });
  await expect(scripture).toContainText('365 chapters');
  await scripture.getByRole('img', { name: /^Chart/ }).click({ position: { x: 4, y: 40 } });
  await expect(scripture).toContainText('January 2026 · 31 chapters');
  await button(page, 'Scripture: show the figures').click();
  await expect(scripture.getByRole('group', { name: 'February 2026' })).toContainText(
    '28 chapters',
  );
});
