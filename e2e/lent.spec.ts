import {
  expect,
  moveClock,
  onboard,
  openApp,
  skipWithoutTexts,
  subscribe,
  test,
} from './support/app';
import { button, heading, press, radio, text } from './support/controls';

const habit = (page, name) => page.getByRole('checkbox', { name, exact: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, { at: '2027-02-09T08:00:00-05:00' });
  await onboard(page, ['Scripture', 'Mass']);
});

test('Today gives notice of the days of penance, and of Saint Joseph', async ({ page }) => {
  for (const [day, notice] of [
    ['02-09', /^Tomorrow: day of fast and abstinence/],
    ['02-10', /^Day of fast and abstinence/],
    ['02-11', /^Tomorrow: day of abstinence/],
    ['02-12', /^Day of abstinence/],
    ['03-19', /^No abstinence/],
    ['03-26', /^Day of fast and abstinence/],
  ]) {
    await moveClock(page, `2027-${day}T08:00:00-05:00`);
    await expect(text(page, notice).first()).toBeVisible();
  }
});

test('the evening of Holy Saturday has the Vigil, and not Sunday’s readings', async ({ page }) => {
  skipWithoutTexts();
  await moveClock(page, '2027-03-20T19:00:00-04:00');
  await expect(button(page, /^Sunday’s readings Palm Sunday/)).toBeVisible();
  await moveClock(page, '2027-03-27T19:00:00-04:00');
  await expect(text(page, 'Holy Saturday')).toBeVisible();
  await expect(button(page, /^Sunday’s readings/)).toBeHidden();
  await page.goto('/readings');
  await expect(button(page, /^Verse 1\. And when the sabbath was past/)).toBeVisible();
  await expect(button(page, /^Sunday’s readings/)).toBeHidden();

  await button(page, 'To the Gospel').press('Enter');
  await page.keyboard.press('Tab');
  await expect(button(page, /^Verse 1\. And when the sabbath was past/)).toBeFocused();
  await expect(heading(page, 'Gospel')).toBeInViewport();
});

test('daily Mass and its readings count towards this Lent', async ({ page }) => {
  for (const date of [9, 10, 11]) {
    await moveClock(page, `February ${date}, 2027 08:00 EST`);
    await expect(heading(page, new RegExp(`February ${date}$`))).toBeVisible();
    await press(page, 'Read: Scripture');
    await press(page, 'I have read these');
    await expect(habit(page, 'Scripture')).toBeChecked();
    await press(page, 'Log: Mass');
    await press(page, 'Save');
    await expect(habit(page, 'Mass')).toBeChecked();
  }
  await subscribe(page);
  await page.goto('/progress');
  await expect(page.getByRole('region', { name: 'Minutes prayed' })).toContainText('0 this week');
  await press(page, 'Analytics');
  await radio(page, 'Season').click();
  await expect(text(page, 'This Lent')).toBeVisible();
  await expect(text(page, '2 Masses, 0 confessions')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Scripture' })).toContainText('2 of 2');
});
