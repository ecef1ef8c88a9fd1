import { expect, openApp, skipOnboarding, skipWithoutTexts, subscribe, test } from './support/app';
import { button, heading, press } from './support/controls';

test.beforeEach(async ({ page }) => {
  skipWithoutTexts();
  await openApp(page);
  await skipOnboarding(page);
  await page.goto('/search');
});

test('a modern name finds the Douay’s, in one part of the Bible, and leads to the verse', async ({
  page,
}) => {
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('Elijah');
  await expect(page.getByText('Also finding “Elias”')).toBeVisible();
  await page.getByRole('radio', { name: 'Bible' }).click();
  await page.getByRole('button', { name: /^Part of the Bible/ }).click();
  await page.getByRole('radio', { name: 'Letters and Revelation' }).click();
  await expect(page.getByText('2 verses')).toBeVisible();
  await expect(page).toHaveURL('/search?q=Elijah&group=bible&part=letters');

  await page.reload();
  await page.getByRole('button', { name: /^James 5:17/ }).click();
  await expect(page).toHaveURL(/\/bible\/james\/5/);
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('Elijah');
});

test('a typed citation opens its passage', async ({ page }) => {
  await page.getByRole('searchbox').fill('jn 3:16');
  await expect(page.getByRole('button', { name: /John 3:16 For God so loved/ })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'John 3:16' })).toBeVisible();
});

test('every kind of result opens what it names', async ({ page }) => {
  await subscribe(page);
  await page.goto('/search');
  for (const [typed, result, title] of [
    ['Padre Pio', /^Saint Pius of Pietrelcina/, 'Pius of Pietrelcina'],
    ['chasuble', /^Chasuble/, 'Chasuble'],
    ['cancer', /^Novena to Saint Peregrine/, 'Novena to Saint Peregrine'],
    ['divine mercy chaplet', /^Divine Mercy Chaplet Chaplet For/, 'Divine Mercy Chaplet'],
    ['memorare', /^The Memorare Prayer/, 'The Memorare'],
    ['"the Lord ruleth me"', /^Psalm 23:1 /, 'Psalm 23'],
    ['apocalypse', /^Open the book/, 'Revelation'],
    ['prodigal son', /^Open the passage/, 'Luke 15:11-32'],
    ['rosary', /^Open the guide/, 'The Rosary'],
    ['confession', /^Open the guide Mercy/, 'Mercy Moment'],
    ['order of mass', /^Open the guide Mass/, 'Mass Guide'],
  ] as const) {
    await page.getByRole('searchbox').fill(typed);
    await button(page, result).first().click();
    await expect(heading(page, title)).toBeVisible();
    await press(page, 'Back');
  }
});

test('a note unfolds where it stands', async ({ page }) => {
  await page.getByRole('searchbox').fill('"miserable seaport"');
  const note = page.getByRole('button', { name: /^Haydock on Jonah 1:3/ });
  await note.click();
  await expect(note).toHaveAttribute('aria-expanded', 'true');
  await expect(page.getByText(/rescued by Perseus/)).toBeVisible();
  await press(page, 'Open in the Bible');
  await expect(button(page, /^Verse 3\. And Jonas rose up/)).toBeInViewport();
});

test('scrolling brings later pages', async ({ page }) => {
  await page.getByRole('searchbox').fill('the');
  await page.getByRole('radio', { name: 'Bible' }).click();
  await page.getByRole('button', { name: /^Genesis 1:1 / }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('button', { name: /^Genesis [34]:/ }).first()).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('punctuation gives results or none, and never an error', async ({ page }) => {
  const results = page.getByText(/^[\d,]+ results?$/);
  for (const typed of ["Lord's", 'Lord’s', 'OR', 'St. Paul']) {
    await page.getByRole('searchbox').fill(typed);
    await expect(results).toBeVisible();
    await page.getByRole('searchbox').fill('"');
    await expect(page.getByText('Nothing found')).toBeVisible();
  }
});

test('results that grow and shrink under the keys lose no letter', async ({ page }) => {
  const typed = 'the lord is my light and my salvation';
  await page.getByRole('searchbox').pressSequentially(typed, { delay: 110 });
  await expect(page.getByRole('searchbox')).toHaveValue(typed);
  await expect(page.getByRole('button', { name: /^Psalm 27:1 / })).toBeVisible();
});
