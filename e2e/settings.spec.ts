import { expect, moveClock, openApp, skipOnboarding, subscribe, test } from './support/app';
import { button } from './support/controls';

async function choose(page, setting, name) {
  await button(page, setting).click();
  await page.getByRole('radio', { name }).click();
  await button(page, 'Done').click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { at: '2027-01-15T01:30:00-05:00' });
  await skipOnboarding(page);
  await button(page, 'Settings').click();
});

test('the theme and text size apply at once, last, and reflow on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await choose(page, /^Theme/, 'Dark');
  await choose(page, /^Text size/, '200%');
  await expect(page.getByText('Text size')).toHaveCSS('font-size', '32px');
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(22, 20, 15)');
  await expect(page.getByText('Text size')).toHaveCSS('font-size', '32px');
  const rightEdges = await page
    .locator('main *')
    .evaluateAll((all) => all.map((element) => element.getBoundingClientRect().right));
  expect(Math.max(...rightEdges)).toBe(320);
});

test('a later day end makes the small hours yesterday', async ({ page }) => {
  await choose(page, /^Day ends at/, /^3:00/);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Thursday, January 14' })).toBeVisible();
});

test('the subscription is shown before, during and after its year', async ({ page }) => {
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('Purchase not completed');
  await button(page, /^Not subscribed/).click();
  await expect(page).toHaveURL('/paywall');
  await subscribe(page);
  await expect(page.getByText('Until January 15, 2028')).toBeVisible();
  await expect(page.getByText('Purchase not completed')).toBeHidden();
  await moveClock(page, '2028-02-01T09:00:00-05:00');
  await expect(page.getByText('Ended January 15, 2028')).toBeVisible();
});

test('About says who wrote the texts, and credits the sources', async ({ page }) => {
  await button(page, /^About/).click();
  for (const words of [
    'written by an AI model',
    'no imprimatur',
    'present teaching governs',
    'romcal',
    'Felix Just',
  ]) {
    await expect(page.getByText(words)).toBeVisible();
  }
});
