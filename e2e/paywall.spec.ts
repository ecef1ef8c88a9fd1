import { expect, openApp, skipOnboarding, test } from './support/app';

test('a failed restore changes nothing, and subscribing leads where the person was going', async ({
  page,
}) => {
  await openApp(page);
  await skipOnboarding(page);
  await page.goto('/paywall?next=/habits');
  await expect(page.getByText('No payment is taken')).toBeVisible();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('alert')).toContainText('Purchase not completed');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page).toHaveURL('/habits');
});
