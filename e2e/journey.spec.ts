import { expect, openApp, skipOnboarding, skipWithoutTexts, test } from './support/app';
import { button } from './support/controls';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
});

test('an episode is free to read, finish and unmark, apart from the Atlas', async ({ page }) => {
  skipWithoutTexts();
  await page.goto('/journey');
  await button(page, 'Begin: Creation').click();
  await expect(page.getByText('In the beginning God created heaven')).toBeVisible();
  await button(page, 'Finish this episode').click();
  await expect(button(page, 'Continue: The Fall')).toBeVisible();

  await page.goto('/bible/genesis/1');
  await expect(button(page, 'Mark read')).toBeVisible();
  await page.goto('/bible/genesis/3');
  await button(page, 'Mark read').click();
  await expect(button(page, 'Read today')).toBeVisible();

  await page.goto('/journey');
  await expect(button(page, 'Episode 2: The Fall, Genesis, next')).toBeVisible();
  await button(page, 'Episode 1: Creation, Genesis, read').click();
  await button(page, 'Unmark this episode').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Begin: Creation')).toBeVisible();
});

test('the path keeps its place while an episode is read', async ({ page }) => {
  await page.goto('/journey');
  await button(page, /Pentecost, .*, unread/).click();
  await button(page, 'Finish this episode').click();
  await expect(button(page, /Pentecost, .*, read/)).toBeInViewport();
});

test('a repeated tap opens an episode without finishing it', async ({ page }) => {
  await page.goto('/journey');
  // Within the page, so that the second tap comes at once however busy the machine is.
  await button(page, 'Begin: Creation').evaluate(async (begin: HTMLElement) => {
    const { x, y, width, height } = begin.getBoundingClientRect();
    begin.click();
    while (!document.body.textContent.includes('Finish this episode')) {
      await new Promise(requestAnimationFrame);
    }
    (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
  });
  await button(page, 'Finish this episode').click({ trial: true });
  await button(page, 'Back').click();
  await expect(button(page, 'Episode 1: Creation, Genesis, next')).toBeVisible();
});

test('a mistyped address is answered', async ({ page }) => {
  await page.goto('/journey/nowhere');
  await expect(page.getByText('No such episode')).toBeVisible();
});
