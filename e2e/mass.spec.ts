import { expect, moveClock, onboard, openApp, skipWithoutTexts, test } from './support/app';
import { button, heading } from './support/controls';

async function openGuide(page, at) {
  await openApp(page, { at });
  await onboard(page, ['Mass']);
  await page.getByRole('tab', { name: 'Library' }).click();
  await button(page, /^Mass Guide/).click();
}

test('Sunday Mass is followed to its end and logged, with the screen kept lit', async ({
  page,
}) => {
  skipWithoutTexts();
  await page.addInitScript(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = (kind) => {
      window.keptAwake = kind;
      return request(kind);
    };
  });
  await openGuide(page, '2027-01-17T09:00:00-05:00');
  await expect(page.getByText('And with your spirit.').first()).toHaveCSS('font-size', '22px');
  await expect(page.getByText('It is not the Missal’s wording')).toHaveCount(3);
  expect(await page.evaluate(() => window.keptAwake)).toBe('screen');
  await expect(page.getByText('We have found the Messias')).toBeVisible();

  await button(page, 'Go to a part').click();
  await button(page, 'The Creed').click();
  await expect(heading(page, 'The Creed')).toBeInViewport();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('radiogroup', { name: 'The Creed' }).locator(':focus')).toBeVisible();
  await page.getByRole('radiogroup', { name: 'The Creed' }).getByText('Latin').click();
  await expect(page.getByText('Credo in unum Deum')).toBeVisible();

  await button(page, 'Log this Mass').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Mass is in today’s log')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: 'Mass' })).toBeChecked();
});

test('a Saturday evening offers Sunday’s Mass, with its Gloria and Creed', async ({ page }) => {
  await openGuide(page, '2027-01-16T17:00:00-05:00');
  await expect(heading(page, 'The Collect')).toBeVisible();
  await expect(heading(page, /The Gloria|The Creed/)).toHaveCount(0);
  await button(page, /^Sunday’s readings/).click();
  await expect(heading(page, /The Gloria|The Creed/)).toHaveCount(2);
  await expect(button(page, 'Log this Mass')).toBeVisible();

  await page.goto('/mass?date=2027-01-24');
  await expect(heading(page, 'The dismissal')).toBeVisible();
  await expect(button(page, 'Log this Mass')).toHaveCount(0);
});

test('Good Friday has no Mass, and the Vigil is not cut short at midnight', async ({ page }) => {
  await openGuide(page, '2027-03-26T15:00:00-04:00');
  await expect(page.getByText('There is no Mass on Good Friday')).toBeVisible();
  await expect(heading(page, 'The Consecration')).toHaveCount(0);
  await expect(button(page, 'Log this Mass')).toHaveCount(0);

  await moveClock(page, '2027-03-27T21:00:00-04:00');
  await expect(page.getByText('There is no Mass by day')).toBeVisible();
  await expect(button(page, /^Sunday’s readings/)).toHaveCount(0);
  await moveClock(page, '2027-03-28T00:20:00-04:00');
  await button(page, 'Go to a part').click();
  await button(page, 'The Easter Proclamation').click();
  await moveClock(page, '2027-03-28T09:00:00-04:00');
  await expect(heading(page, 'The Easter Sequence')).toBeVisible();
});

test('Christmas Eve has a choice of Masses, and a bad date says so', async ({ page }) => {
  await openGuide(page, '2027-12-24T18:00:00-05:00');
  await expect(page.getByText('This Mass has no Gloria or Creed.')).toBeVisible();
  await page.getByRole('radio', { name: /during the Night/ }).click();
  await expect(heading(page, 'The Gloria')).toBeVisible();

  await page.goto('/mass?date=2027-02-30');
  await expect(heading(page, 'No such date')).toBeVisible();
  await page.goto('/mass?date=1900-01-01');
  await expect(page.getByText('This date is outside the calendar')).toBeVisible();
});
