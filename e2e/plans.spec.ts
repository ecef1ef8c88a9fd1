import {
  expect,
  moveClock,
  onboard,
  openApp,
  skipWithoutTexts,
  subscribe,
  test,
} from './support/app';
import { button, press, text } from './support/controls';

async function start(page, planId) {
  await page.goto(`/plans/${planId}`);
  await press(page, 'Start');
  await expect(button(page, 'Read day 1')).toBeVisible();
}

async function readDays(page, count) {
  for (let day = 1; day <= count; day++) {
    await press(page, `Read day ${day}`);
    await press(page, `Finish day ${day}`);
  }
  await expect(text(page, new RegExp(`^${count} of \\d+ days read|^Finished`))).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { at: '2027-01-01T09:00:00-05:00' });
  await onboard(page, ['Scripture']);
});

test('a plan opens the Paywall, by tap or by link, and subscribing leads on to it', async ({
  page,
}) => {
  await page.goto('/plans/mark/1');
  await expect(page).toHaveURL(/\/paywall/);
  await page.goto('/plans');
  await expect(button(page, /minutes? a day/)).toHaveCount(24);
  await press(page, /^The Gospel of Mark/);
  await expect(page).toHaveURL(/\/paywall/);
  await subscribe(page);
  await expect(page).toHaveURL('/plans/mark');
  await expect(button(page, 'Start')).toBeVisible();
});

test('after a lapse a plan opens the Paywall, and what was saved stays visible', async ({
  page,
}) => {
  await subscribe(page);
  await page.goto('/journal');
  await press(page, 'New entry');
  await page.getByRole('textbox', { name: 'Journal entry' }).fill('Began Mark today');
  await press(page, 'Back');
  await expect(button(page, /Began Mark today/)).toBeVisible();
  await start(page, 'mark');
  await readDays(page, 1);

  await openApp(page, { at: '2028-02-01T09:00:00-05:00', path: '/plans/mark/1' });
  await expect(button(page, 'Unmark day 1')).toBeVisible();
  for (const path of [
    '/plans/mark/2',
    '/plans/luke',
    '/novenas/saint-peregrine/1',
    '/rosary/joyful',
  ]) {
    await page.goto(path);
    await expect(page).toHaveURL(/\/paywall/);
  }
  await page.goto('/plans');
  await press(page, /^The Gospel of Luke/);
  await expect(page).toHaveURL(/\/paywall/);
  await press(page, 'Back');
  await press(page, /^The Gospel of Mark/);
  await expect(button(page, /Day 1, read/)).toBeVisible();
  await press(page, 'Read day 2');
  await expect(page).toHaveURL(/\/paywall/);
  await press(page, 'Back');
  await press(page, 'Reset');
  await press(page, 'Reset the plan');
  await press(page, 'Start');
  await expect(page).toHaveURL(/\/paywall/);
  await page.goto('/journal');
  await expect(button(page, /Began Mark today/)).toBeVisible();
});

test('someone back on day 20 is offered day 11, and shifts it to today', async ({ page }) => {
  await subscribe(page);
  await start(page, 'advent');
  await readDays(page, 10);
  await moveClock(page, '2027-01-20T09:00:00-05:00');
  await expect(button(page, 'Read day 11')).toBeVisible();
  await expect(text(page, 'Day 11 was set for January 11')).toBeVisible();
  await press(page, 'Shift the schedule to today');
  await expect(button(page, /Day 11, today/)).toBeVisible();
  await expect(text(page, '10 of 24 days read · ends February 2')).toBeVisible();
});

test('a second plan and a restart leave the first at day 5', async ({ page }) => {
  await subscribe(page);
  await start(page, 'mark');
  await readDays(page, 4);
  await start(page, 'mercy');
  await page.goto('/plans/mark');
  await expect(button(page, 'Read day 5')).toBeVisible();
});

test('a day shows its text, ticks Scripture and can be unmarked', async ({ page }) => {
  skipWithoutTexts();
  await subscribe(page);
  await page.goto('/plans/first-week/2');
  await expect(text(page, 'The Lord ruleth me')).toBeVisible();
  await press(page, 'Finish day 2');
  await expect(button(page, /Day 2, read/)).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: 'Scripture' })).toBeChecked();
  await page.goto('/plans/first-week/2');
  await press(page, 'Unmark day 2');
  await expect(button(page, 'Finish day 2')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: 'Scripture' })).not.toBeChecked();
});

test('a finished plan says so, and Reset asks first', async ({ page }) => {
  await subscribe(page);
  await start(page, 'first-week');
  await readDays(page, 7);
  await press(page, 'Reset');
  await press(page, 'Cancel');
  await expect(text(page, 'Finished January 1, 2027')).toBeVisible();
  await press(page, 'Reset');
  await press(page, 'Reset the plan');
  await expect(button(page, 'Start')).toBeVisible();
});

test('a mistyped address is answered', async ({ page }) => {
  await page.goto('/plans/nothing');
  await expect(text(page, 'No such plan')).toBeVisible();
  await page.goto('/plans/mark/22');
  await expect(text(page, 'No such day')).toBeVisible();
});
