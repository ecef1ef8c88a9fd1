import { expect, moveClock, openApp, skipOnboarding, subscribe, test } from './support/app';
import { button, press, text } from './support/controls';
import { download } from './support/files';

const JOSEPH = '/novenas/saint-joseph';

const intention = (page) => page.getByRole('textbox', { name: 'Intention' });

async function start(page, words = '') {
  await subscribe(page);
  await page.goto(JOSEPH);
  await press(page, 'Start');
  await intention(page).fill(words);
  await press(page, 'Start today');
  await expect(button(page, 'Pray day 1')).toBeVisible();
}

async function mark(page, day) {
  await press(page, `Mark day ${day} as prayed`);
  await expect(text(page, `Day ${day} is prayed`)).toBeVisible();
}

async function prayDays(page, count) {
  for (let day = 1; day <= count; day++) {
    await press(page, `Pray day ${day}`);
    await mark(page, day);
    await press(page, 'Back');
    // History navigation is asynchronous, and would override a `page.goto` that follows.
    await expect(page).toHaveURL(JOSEPH);
  }
}

async function recordedSessions(page) {
  await page.goto('/settings');
  await press(page, /^Export a backup/);
  return JSON.parse((await download(page, 'Export')).bytes.toString()).tables.prayerSession;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
});

test('day 3 of a novena started today is blocked until two days later', async ({ page }) => {
  await start(page);
  await press(page, /Day 3 opens on January 16/);
  await expect(page).toHaveURL(`${JOSEPH}/3`);
  await expect(page.getByRole('alert')).toHaveText('Day 3 opens on January 16');
  await moveClock(page, '2027-01-15T23:00:00-05:00');
  await expect(page.getByRole('alert')).toHaveText('Day 3 opens tomorrow');
  await expect(button(page, /^Mark day/)).toHaveCount(0);
  await moveClock(page, '2027-01-16T07:00:00-05:00');
  await mark(page, 3);
});

test('ten taps log the minutes once, and undoing and marking again adds none', async ({ page }) => {
  await subscribe(page);
  await page.goto(`${JOSEPH}/1`);
  const { x, y } = await button(page, 'Mark day 1 as prayed').boundingBox();
  const wait = (minutes) => page.clock.fastForward(minutes * 60_000);
  await wait(6);
  for (let tap = 0; tap < 10; tap++) await page.mouse.click(x + 100, y + 25, { delay: 40 });
  await expect(text(page, 'Day 1 is prayed')).toBeVisible();
  await wait(5);
  await press(page, 'Undo');
  await mark(page, 1);
  expect(await recordedSessions(page)).toMatchObject([{ kind: 'novena', minutes: 6 }]);
});

test('missed days are made up, and the ninth plants a rose', async ({ page }) => {
  await start(page, 'For Anna’s <b>work</b>');
  await moveClock(page, '2027-01-25T09:00:00-05:00');
  await prayDays(page, 8);
  await page.goto('/devotions');
  await press(page, /Day 9 of 9/);
  await expect(text(page, 'For Anna’s <b>work</b>')).toBeVisible();
  await mark(page, 9);
  await page.goto('/progress');
  await press(page, 'Show list');
  await expect(text(page, 'Novena to Saint Joseph')).toBeVisible();
});

test('chaplets are free, and every way into a novena meets the Paywall', async ({ page }) => {
  const search = page.getByRole('searchbox');
  await page.goto('/devotions');
  await search.fill('St. Michael’s');
  await expect(button(page, /^Novena to Saint Michael/)).toBeVisible();
  await press(page, /^Chaplet of Saint Michael/);
  await expect(page).toHaveURL('/chaplets/saint-michael');
  await press(page, 'Back');
  await search.fill('czestochowa');
  await press(page, /Częstochowa/);
  await expect(page).toHaveURL(/\/paywall/);

  await page.goto(`${JOSEPH}/1`);
  await expect(page).toHaveURL(/\/paywall/);
  for (const path of ['/saints/joseph/pray', '/search?q=novena+for+st+joseph']) {
    await page.goto(path);
    await press(page, /^Novena to Saint Joseph\b/);
    await expect(page).toHaveURL(/\/paywall/);
  }
  await subscribe(page);
  await expect(page).toHaveURL(JOSEPH);
  await press(page, /^Saint Joseph/);
  await expect(page).toHaveURL('/saints/joseph');
});

test('a novena that starts soon can be set to end on the eve of its feast', async ({ page }) => {
  await subscribe(page);
  await openApp(page, { at: '2027-03-20T09:00:00-04:00', path: '/devotions' });
  await press(page, /Divine Mercy.*Begin on March 26 · Feast April 4/);
  await press(page, 'Start');
  await press(page, 'Start on March 26');
  await expect(button(page, /Day 9 opens on April 3/)).toBeVisible();
  await moveClock(page, '2027-03-26T09:00:00-04:00');
  await expect(button(page, 'Pray day 1')).toBeVisible();
});

test('after a lapse a run can be seen, edited, abandoned and deleted', async ({ page }) => {
  await start(page, 'For Anna');
  await prayDays(page, 1);
  await openApp(page, { at: '2028-02-01T09:00:00-05:00', path: JOSEPH });
  await press(page, 'Pray day 2');
  await expect(page).toHaveURL(/\/paywall/);
  await press(page, 'Back');

  await press(page, 'Edit the intention');
  await intention(page).fill('For Anna and Tom');
  await press(page, 'Cancel');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await press(page, 'Abandon');
  await press(page, 'Abandon the novena');
  await press(page, /^Abandoned today.*For Anna and Tom/);
  await press(page, /Day 1, prayed on January 14, 2027/);
  await press(page, 'Undo');
  await press(page, 'Unmark the day');
  await press(page, 'Back');
  await expect(text(page, '0 of 9 days prayed')).toBeVisible();
  await press(page, 'Delete');
  await press(page, 'Delete the novena');
  await expect(page).toHaveURL(JOSEPH);
  await expect(text(page, 'For Anna')).toHaveCount(0);
  await press(page, 'Start');
  await expect(page).toHaveURL(/\/paywall/);
});
