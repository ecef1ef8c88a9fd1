import { expect, openApp, test } from './support/app';
import { press, radio } from './support/controls';

for (const ending of ['Begin', 'Skip']) {
  test(`a calendar chosen in onboarding is kept after ${ending}`, async ({ page }) => {
    await openApp(page);
    await press(page, 'Continue');
    await press(page, /^United States calendar/);
    await radio(page, /^General Roman Calendar/).click();
    await radio(page, /^As in England and Wales/).click();
    await press(page, 'Done');
    await press(page, ending);
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await page.goto('/settings/calendar');
    await expect(radio(page, /^General Roman Calendar/)).toBeChecked();
    await expect(radio(page, /^As in England and Wales/)).toBeChecked();
  });
}
