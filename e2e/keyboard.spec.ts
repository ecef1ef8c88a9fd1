import { expect, openApp, skipOnboarding, test } from './support/app';
import { button, heading } from './support/controls';

function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\d+/g)
    .map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const styleOf = (locator, property) =>
  locator.evaluate((element, property) => getComputedStyle(element)[property], property);

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
});

test('the focus and the title go to a new screen, and come back', async ({ page }) => {
  await button(page, 'Settings').press('Enter');
  await expect(heading(page, 'Settings')).toBeFocused();
  await button(page, /^About/).press('Enter');
  await expect(heading(page, 'About')).toBeFocused();
  await expect(page).toHaveTitle(/^About · /);
  await page.keyboard.press('End');
  await expect(heading(page, 'About')).not.toBeInViewport();

  await button(page, 'Back').press('Enter');
  await expect(button(page, /^About/)).toBeFocused();
  await page.goBack();
  await expect(button(page, 'Settings')).toBeFocused();
  await expect(page).toHaveTitle(/^Today · /);
});

test('a tab and a search field keep the focus', async ({ page }) => {
  await button(page, 'Search').press('Enter');
  await expect(page).toHaveTitle(/^Search · /);
  await page.keyboard.type('alb', { delay: 50 });
  await expect(page.getByRole('searchbox')).toHaveValue('alb');
  await button(page, 'Back').press('Enter');

  await page.getByRole('tab', { name: 'Library' }).press('Enter');
  await button(page, /^Dictionary/).click({ trial: true });
  await expect(page).toHaveTitle(/^Library · /);
  await expect(page.getByRole('tab', { name: 'Library' })).toBeFocused();
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('the focus ring stands out from the page at 3:1', async ({ page }) => {
      await button(page, 'Settings').press('Shift+Tab');
      const focused = page.locator('button:focus');
      await expect(focused).toHaveCSS('outline-style', 'solid');
      await expect(focused).toHaveCSS('outline-width', '2px');
      const shades = [
        await styleOf(focused, 'outlineColor'),
        await styleOf(page.getByRole('main'), 'backgroundColor'),
      ].map((colour) => luminance(colour) + 0.05);
      expect(Math.max(...shades) / Math.min(...shades)).toBeGreaterThan(3);
    });
  });
}
