import type { Page } from '@playwright/test';

import { expect, openApp, skipOnboarding, skipWithoutTexts, test } from './support/app';
import { button, heading, press } from './support/controls';

const answers = (page: Page) => page.getByRole('group', { name: 'Answers' });

async function openLibrary(page: Page, shelf: RegExp) {
  await openApp(page, { at: '2027-01-28T09:00:00-05:00' });
  await skipOnboarding(page);
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(heading(page, 'Library')).toBeVisible();
  // Today stays in the page behind this tab, and has the same saint.
  await button(page, shelf).last().click();
}

test('the saint of the day leads to a life, and its prayer is recorded', async ({ page }) => {
  await openLibrary(page, /Thomas Aquinas/);
  await expect(heading(page, 'Thomas Aquinas')).toBeVisible();
  await press(page, 'Pray');
  await press(page, 'I have prayed this');
  await expect(page.getByText('Your prayer is recorded.')).toBeVisible();
});

test('saints are found by a need, and browsed by month', async ({ page }) => {
  await openLibrary(page, /^Saints Lives/);
  await page.getByRole('radio', { name: 'By feast day' }).click();
  await press(page, 'Months');
  await press(page, 'October');
  await expect(heading(page, 'October')).toBeInViewport();
  await expect(button(page, /^Thérèse of Lisieux/)).toBeInViewport();
  await page.getByRole('searchbox').pressSequentially('lost things');
  await expect(button(page, /^Anthony of Padua Patron of lost things/)).toBeInViewport();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('the dictionary has an index for thumbs, a search and links', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLibrary(page, /^Dictionary/);
  await press(page, 'A–Z index');
  const target = await button(page, 'T').boundingBox();
  expect(Math.min(target!.width, target!.height)).toBeGreaterThanOrEqual(44);
  await press(page, 'T');
  await expect(heading(page, 'T')).toBeInViewport();
  await page.getByRole('searchbox').pressSequentially('alb');
  await press(page, /^Alb /);
  // The search results also contain a "Cincture" row, which navigation hides.
  await expect(heading(page, 'Alb')).toBeVisible();
  await press(page, /^Cincture /);
  await expect(heading(page, 'Cincture')).toBeVisible();
  await press(page, 'Look up another word');
  await expect(page.getByRole('searchbox')).toHaveValue('alb');
});

test('a quiz outlasts the reader and a reload, and saves one score', async ({ page }) => {
  skipWithoutTexts();
  await openLibrary(page, /^Trivia/);
  await press(page, 'Begin a quiz');
  let score = 0;
  for (let number = 1; number <= 10; number++) {
    await expect(page.getByText(`Question ${number} of 10`)).toBeVisible();
    await answers(page).getByRole('button').first().click();
    await expect(button(page, /^(Next question|See your score)$/)).toBeFocused();
    if (number === 2) {
      await press(page, 'Open in the Bible');
      await expect(page).toHaveURL(/\/bible\/.+verse=/);
      await expect(answers(page)).toBeHidden();
      await press(page, 'Back');
    }
    await expect(answers(page).getByText('The right answer')).toBeVisible();
    score += 1 - (await answers(page).getByText('Your answer').count());
    if (number === 3) {
      await expect(page).toHaveURL(/answers=000/);
      await page.reload();
    }
    if (number < 10) await press(page, 'Next question');
  }
  await button(page, 'See your score').click({ clickCount: 10, delay: 30 });
  await expect(heading(page, `${score} of 10 right`)).toBeVisible();
  await press(page, 'Back to Trivia');
  await expect(page.getByText(`${score} of 10`, { exact: true })).toHaveCount(1);
});

test('an address that names nothing says so', async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
  for (const [path, what] of Object.entries({
    saints: 'saint',
    dictionary: 'term',
    trivia: 'quiz',
  })) {
    await page.goto(`/${path}/nothing-at-all`);
    await expect(heading(page, `No such ${what}`)).toBeVisible();
  }
});

test('the Tab key walks a long list in order, both ways', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLibrary(page, /^Saints Lives/);
  await page.getByRole('radio', { name: 'By feast day' }).click();
  await expect(heading(page, 'January')).toBeVisible();
  async function walk(key: string, steps: number) {
    const feasts = [];
    while (feasts.length < steps) {
      await page.keyboard.press(key);
      await expect(page.locator(':focus')).toBeInViewport();
      feasts.push((await page.locator(':focus').innerText()).split('\n').at(-1));
    }
    return feasts;
  }
  const down = await walk('Tab', 30);
  const days = [...new Set(down)];
  expect(days).toEqual(days.map((_, index) => `Jan ${index + 1}`));
  expect(await walk('Shift+Tab', 29)).toEqual(down.reverse().slice(1));
});
