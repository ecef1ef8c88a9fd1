import { expect, moveClock, openApp, skipOnboarding, skipWithoutTexts, test } from './support/app';
import { button, heading } from './support/controls';

skipWithoutTexts();

const verse = (page, number) => button(page, new RegExp(`^Verse ${number}[.,]`));
const bringToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function expectChaptersRead(page, count) {
  await page.goto('/atlas');
  await expect(page.getByText(new RegExp(`^${count} of 1,334 chapters ·`))).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
});

test('marking all of Jonah fills its tile and adds four chapters to the total', async ({
  page,
}) => {
  await expectChaptersRead(page, 0);
  await expect(button(page, /chapters? read/)).toHaveCount(73);
  await button(page, /^Jonah, 0 of 4 chapters read/).click();
  await button(page, 'Read Jonah 1').click();
  for (const chapter of [1, 2, 3, 4]) {
    await expect(heading(page, `Jonah ${chapter}`)).toBeVisible();
    await button(page, 'Mark read').click();
    await expect(button(page, 'Read today')).toBeVisible();
    await button(page, /^Next chapter/).click();
  }
  await expect(heading(page, 'Micah 1')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Jonah 4, read')).toBeVisible();
  await button(page, 'Back').click();

  await expect(page.getByText('4 of 1,334 chapters · 1 book complete')).toBeVisible();
  const gilding = button(page, /^Jonah, 4 of 4 chapters read/).getByTestId('gilding');
  await expect(gilding).toHaveAttribute('style', /height: 100%/);
});

test('the keyboard reaches Jonah 2 and its commentary, and comes back to the verse', async ({
  page,
}) => {
  await page.goto('/atlas');
  await button(page, /^Jonah,/).waitFor();
  await button(page, /^Jonah,/).press('Enter');
  await button(page, 'Jonah 2').press('Enter');
  await verse(page, 11).waitFor();
  await verse(page, 1).press('Enter');

  const sheet = page.getByRole('dialog', { name: 'Jonah 2:1' });
  await expect(sheet.getByText('Jonas 2:1 in the Douay-Rheims')).toBeVisible();
  await expect(sheet.getByText(/^Haydock · 1811/)).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(verse(page, 1)).toBeFocused();
});

test('only scrolling to the end of a chapter marks it unasked', async ({ page }) => {
  await page.goto('/bible/psalms/117');
  await expect(button(page, 'Go on to Psalm 118')).toBeInViewport();
  await page.goto('/bible/psalms/119?verse=23118176');
  await expect(verse(page, 176)).toBeInViewport();
  await expectChaptersRead(page, 0);

  await page.goto('/bible/john/1');
  await verse(page, 51).waitFor();
  await verse(page, 1).hover();
  await page.mouse.wheel(0, 20_000);
  await button(page, 'Read today').click();
  await button(page, 'Unmark').click();
  await expect(button(page, 'Mark read')).toBeVisible();
  await expectChaptersRead(page, 0);
  await page.goto('/bible');
  await expect(button(page, /^Continue reading John 2 /)).toBeVisible();
});

test('unmarking says which earlier day it would empty', async ({ page }) => {
  await page.goto('/bible/jude/1');
  await button(page, 'Mark read').click();
  await expect(button(page, 'Read today')).toBeVisible();
  await moveClock(page, '2027-01-16T09:00:00-05:00');
  await button(page, 'Read on January 14').click();
  await expect(page.getByText(/January 14\. That day would then be empty/)).toBeVisible();
  await button(page, 'Mark read again today').click();
  await button(page, 'Read today').click();
  await button(page, 'Unmark today only').click();
  await expect(button(page, 'Read on January 14')).toBeVisible();
});

test('a link lands on its verse, and reading continues where it stopped', async ({ page }) => {
  await page.goto('/passage?ref=Psalm 119:170');
  await button(page, 'Open in the Bible').click();
  await expect(heading(page, 'Psalm 119')).toBeAttached();
  await expect(verse(page, 170)).toBeInViewport({ ratio: 1 });

  await bringToTop(verse(page, 150));
  await button(page, 'Text size').click();
  for (const size of [19, 20, 21]) {
    await button(page, 'Larger text').click();
    await expect(page.getByText(`Size ${size}`)).toBeVisible();
  }
  await button(page, 'Done').click();
  await expect(verse(page, 150)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Mark read')).toBeVisible();

  await page.goto('/bible');
  await button(page, /^Continue reading Psalm 119:150/).click();
  await expect(verse(page, 150)).toBeInViewport({ ratio: 1 });
});

test('a verse of a passage can be marked, copied and found again', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/passage?ref=Psalm 10:1-2, 14');
  await expect(page.getByRole('img', { name: 'Verses are left out here' })).toHaveCount(1);
  await verse(page, 14).click({ delay: 800 });
  for (const name of ['Bookmark', 'Highlight']) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Thou seest it.+\nPsalm 10:14 \(Douay-Rheims\)$/,
  );
  await button(page, 'Close').click();
  await expect(verse(page, 14)).toHaveAccessibleName(/bookmarked, highlighted/);

  await page.goto('/bookmarks');
  await button(page, 'Remove the bookmark from Psalm 10:14').click();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await button(page, 'Put back Psalm 10:14').click();
  await button(page, /^Psalm 10:14/).click();
  await expect(verse(page, 14)).toBeInViewport();
});

test('the Fathers on the day’s Gospel are one tap away, and scroll by keyboard', async ({
  page,
}) => {
  await page.goto('/readings/2026-12-13');
  await button(page, /^Verse 19\. And this is the testimony/).click();
  await page.getByRole('radio', { name: 'Catena Aurea' }).click();
  const fathers = page.getByRole('dialog').getByRole('heading', { level: 3 });
  await expect(fathers.first()).toBeInViewport();
  await page.keyboard.press('PageDown');
  await expect(fathers.first()).not.toBeInViewport();
  await page.getByTestId('backdrop').click({ position: { x: 30, y: 30 } });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/readings/2026-12-13');
});

test('a mistyped link says so, and a mistyped verse opens its chapter', async ({ page }) => {
  for (const [path, title] of [
    ['/bible/enoch', 'No such book'],
    ['/bible/jonah/5', 'No such chapter'],
    ['/bible/jonah/1e0', 'No such chapter'],
    ['/bible/jonah/2?verse=x', 'Jonah 2'],
  ]) {
    await page.goto(path);
    await expect(heading(page, title)).toBeVisible();
  }
});
