import {
  expect,
  moveClock,
  onboard,
  openApp,
  skipOnboarding,
  skipWithoutTexts,
  test,
} from './support/app';

const cup = (page, percent) => page.getByRole('img', { name: `Daily Cup, ${percent}% full` });

test('a fresh install that skips onboarding asks for a first habit', async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
  await expect(page.getByRole('button', { name: 'Add your first habit' })).toBeVisible();
  await expect(cup(page, 0)).toBeVisible();
});

test('a tick fills the Cup, starts the streak and is kept', async ({ page }) => {
  await openApp(page);
  await onboard(page, ['Morning Prayer']);
  await page.getByRole('checkbox', { name: 'Morning Prayer' }).click();
  await expect(cup(page, 100)).toBeVisible();
  await expect(page.getByText('1 day in a row')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Morning Prayer' })).toBeChecked();
  await expect(cup(page, 100)).toBeVisible();
});

test('Today follows the date on resuming, and yesterday can be corrected', async ({ page }) => {
  await openApp(page, { at: '2027-01-14T23:58:00-05:00' });
  await onboard(page, ['Rosary']);
  await expect(page.getByText('Luminous Mysteries')).toBeVisible();
  await moveClock(page, '2027-01-15T07:00:00-05:00');
  await expect(page.getByRole('heading', { name: 'Friday, January 15' })).toBeVisible();
  await expect(page.getByText('Sorrowful Mysteries')).toBeVisible();

  const rosary = page.getByRole('checkbox', { name: 'Rosary' });
  await rosary.click();
  await expect(page.getByRole('radio', { name: 'Friday, January 15, 1 done' })).toBeChecked();
  await page.getByRole('radio', { name: 'Thursday, January 14, 0 done' }).click();
  await expect(rosary).not.toBeChecked();
  await rosary.press('Space');
  await expect(page.getByText('2 days in a row')).toBeVisible();
});

test.describe('readings', () => {
  skipWithoutTexts();

  test('Today leads to all 13 verses of a split Gospel', async ({ page }) => {
    await openApp(page, { at: '2026-12-13T09:00:00-05:00' });
    await skipOnboarding(page);
    await page.getByRole('button', { name: /Today’s Gospel · John 1:6-8, 19-28/ }).click();
    await expect(page.getByText('These things were done in Bethania')).toBeVisible();
    await page.goto('/passage?ref=John 1:6-8, 19-28');
    await expect(page.getByTestId('verse')).toHaveCount(13);
  });

  test('verses that do not exist are listed, never invented', async ({ page }) => {
    await openApp(page);
    await skipOnboarding(page);
    await page.goto('/passage?ref=Mark 12:28-34, 56-60');
    await expect(page.getByTestId('verse')).toHaveCount(7);
    await expect(page.getByText('Unavailable: Mark 12:56-60')).toBeVisible();
    await page.goto('/passage?ref=Hezekiah 4:4');
    await expect(page.getByText('Passage unavailable')).toBeVisible();
    await expect(page.getByText('“Hezekiah 4:4” was not found')).toBeVisible();
  });
});
