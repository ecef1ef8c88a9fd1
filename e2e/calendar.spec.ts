import { expect, moveClock, onboard, openApp, skipWithoutTexts, test } from './support/app';
import { button, heading, radio } from './support/controls';

const exactText = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });

async function swipe(page, from, to) {
  const touch = await page.context().newCDPSession(page);
  const { y } = await button(page, /^\w+, \w+ 15\./).boundingBox();
  const at = (step) => [{ x: from + ((to - from) * step) / 8, y: y + 20 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 8; step++) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await onboard(page, ['Scripture']);
});

test('a swipe turns the month, and a day leads to its readings', async ({ page }) => {
  await button(page, 'Calendar').click();
  await swipe(page, 320, 80);
  await button(page, /February 10\. Ash Wednesday.*Violet\. Day of fast and abstinence/).click();
  await expect(page.getByText(/^One full meal/)).toBeVisible();
  await button(page, /^Readings Joel 2:12-18/).click();
  await expect(page).toHaveURL('/readings/2027-02-10');
  await button(page, 'Back').click();
  await expect(exactText(page, 'February 2027')).toBeVisible();
  await swipe(page, 80, 320);
  await button(page, /January 20\./).click();
  await expect(page.getByText(/^Saint Sebastian, Martyr/).first()).toBeVisible();
  await expect(exactText(page, 'Week 2 in Ordinary Time · Year B, weekday cycle I')).toBeVisible();
});

test('a coming feast is shown in its month, and Today comes back', async ({ page }) => {
  await page.goto('/calendar');
  await button(page, /^The Presentation of the Lord/).click();
  await expect(exactText(page, 'February 2027')).toBeInViewport();
  await expect(heading(page, 'The Presentation of the Lord')).toBeInViewport();
  await page.keyboard.press('Tab');
  await expect(button(page, /^Readings Malachi/)).toBeFocused();
  await button(page, 'Today').click();
  await expect(button(page, /January 14\..*Today\. Selected$/)).toBeVisible();
});

test('the calendar follows its settings, and they last', async ({ page }) => {
  await page.goto('/calendar?date=2027-05-06');
  await button(page, /^United States calendar/).click();
  await page.getByRole('switch', { name: 'The Ascension on Sunday' }).click();
  await button(page, 'Done').click();
  await expect(button(page, /May 6\. The Ascension.*Holy day of obligation/)).toBeVisible();

  await page.goto('/settings/calendar');
  await expect(page.getByRole('switch', { name: 'The Ascension on Sunday' })).not.toBeChecked();
  await radio(page, /^General Roman Calendar National feasts/).click();
  await expect(radio(page, 'On January 6')).toBeChecked();
  await button(page, 'Back').click();
  await expect(button(page, /^Calendar General Roman/)).toBeVisible();
  await page.goto('/readings/2029-01-06');
  await expect(heading(page, 'The Epiphany of the Lord')).toBeVisible();
});

test('a date outside the calendar says so', async ({ page }) => {
  for (const path of [
    '/readings/2076-01-01',
    '/calendar?date=0000-01-01',
    '/calendar?date=9999-12-31',
  ]) {
    await page.goto(path);
    await expect(exactText(page, 'This date is outside the calendar')).toBeVisible();
  }
  await page.goto('/readings/2027-02-30');
  await expect(heading(page, 'No such date')).toBeVisible();
});

test('every Mass and form of a day is offered, and a new date starts at the top', async ({
  page,
}) => {
  skipWithoutTexts();
  await page.goto('/readings/2027-12-24');
  await radio(page, /^Vigil of the Nativity/).click();
  await button(page, 'To the Gospel').click();
  await expect(exactText(page, 'Matthew 1:1-25')).toBeInViewport();
  await radio(page, 'Shorter form').click();
  await expect(exactText(page, 'Matthew 1:18-25')).toBeInViewport();
  await expect(button(page, /^Verse 18\. Now the generation of Christ/)).toBeInViewport();
  await button(page, 'Next day').click();
  await expect(radio(page, 'Mass during the Day')).toBeInViewport();
  await expect(radio(page, 'Mass during the Day')).toBeChecked();
  await radio(page, 'Mass at Dawn').click();
  await expect(exactText(page, 'Luke 2:15-20')).toBeVisible();

  await page.goto('/readings/2027-03-21');
  await expect(heading(page, 'Gospel at the Procession')).toBeVisible();
  await page.goto('/readings/2027-03-27');
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(17);
  await page.goto('/readings/2027-11-02');
  await button(page, 'Choose among 12 readings').click();
  await radio(page, 'John 14:1-6').click();
  await expect(button(page, /^Verse 1\. Let not your heart be troubled/)).toBeVisible();
});

test('Sunday’s readings are offered on Saturday evening', async ({ page }) => {
  await openApp(page, { at: '2027-01-16T15:00:00-05:00', path: '/readings' });
  await expect(page).toHaveURL('/readings/2027-01-16');
  await expect(heading(page, 'Gospel')).toBeVisible();
  await expect(button(page, /^Sunday’s readings/)).toBeHidden();
  await moveClock(page, '2027-01-16T16:00:00-05:00');
  await button(page, /^Sunday’s readings/).click();
  await expect(heading(page, 'Second Sunday in Ordinary Time')).toBeVisible();
});

test('finishing the readings ticks the linked habit', async ({ page }) => {
  await button(page, /^Today’s Gospel/).click();
  await button(page, 'I have read these').click();
  await expect(page.getByRole('checkbox', { name: 'Scripture' })).toBeChecked();
});

test('unmarking a chapter keeps a tick that the day’s readings confirmed', async ({ page }) => {
  skipWithoutTexts();
  await page.goto('/bible/jonah/2');
  await button(page, 'Mark read').click();
  await expect(button(page, 'Read today')).toBeVisible();
  await page.goto('/');
  await button(page, /^Today’s Gospel/).click();
  await button(page, 'I have read these').click();
  await expect(page.getByRole('checkbox', { name: 'Scripture' })).toBeChecked();

  await page.goto('/bible/jonah/2');
  await button(page, 'Read today').click();
  await button(page, 'Unmark').click();
  await expect(button(page, 'Mark read')).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: 'Scripture' })).toBeChecked();
});
