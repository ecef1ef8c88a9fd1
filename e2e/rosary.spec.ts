import type { Page } from '@playwright/test';

import { expect, moveClock, onboard, openApp, subscribe, test } from './support/app';
import { button } from './support/controls';

const counter = (page: Page) => page.getByTestId('bead-counter');
const words = (page: Page) => page.getByTestId('step-words');

async function openRosary(page: Page, at?: string) {
  await openApp(page, { at });
  await onboard(page, ['Rosary']);
  await subscribe(page);
  await button(page, 'Pray: Rosary').click();
}

async function openChaplet(page: Page, id: string) {
  await openApp(page);
  await onboard(page, []);
  await page.goto(`/chaplets/${id}`);
  await button(page, 'Begin').click();
  await expect(counter(page)).toBeVisible();
}

async function goOn(page: Page, steps: number) {
  await expect(counter(page)).toBeVisible();
  for (let step = 0; step < steps; step++) await page.keyboard.press('ArrowRight');
}

async function turnOn(page: Page, ...names: string[]) {
  await button(page, 'Options').click();
  for (const name of names) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
}

/** Headless Chromium has no voices. These finish at once, and note what they said. */
function installVoices(page: Page, voices: object[]) {
  return page.addInitScript((listed) => {
    const spoken: string[] = [];
    Object.assign(window, {
      spoken,
      SpeechSynthesisUtterance: function (text: string) {
        return { text };
      },
    });
    Object.assign(speechSynthesis, {
      getVoices: () => listed,
      speak({ voice, text, onend }: { voice: { name: string }; text: string; onend: () => void }) {
        spoken.push(`${voice.name}: ${text}`);
        setTimeout(onend);
      },
    });
  }, voices);
}

const NETWORK_VOICE = { name: 'Cloud', lang: 'en-US', localService: false };

test('on a Thursday the Luminous mysteries are chosen, and by morning the Sorrowful', async ({
  page,
}) => {
  await openRosary(page, '2027-01-14T23:50:00-05:00');
  await expect(page.getByRole('radio', { name: 'Luminous' })).toBeChecked();
  await expect(page.getByText('The Wedding at Cana')).toBeVisible();
  await page.getByRole('radio', { name: 'Joyful' }).click();
  await expect(page.getByText('The Visitation')).toBeVisible();

  await moveClock(page, '2027-01-15T07:00:00-05:00');
  await expect(page.getByRole('radio', { name: 'Sorrowful' })).toBeChecked();
});

test('a whole Rosary has 53 Hail Marys, and ticks its habit', async ({ page }) => {
  await openRosary(page);
  await button(page, 'Begin').click();

  const said = [await words(page).innerText()];
  while (await button(page, 'Next').isVisible()) {
    await page.mouse.click(40, 700);
    said.push(await words(page).innerText());
  }
  expect(said.filter((text) => text.includes('Hail Mary, full of grace'))).toHaveLength(53);
  expect(said.filter((text) => text.includes('Our Father, who art'))).toHaveLength(6);
  expect(said.filter((text) => text.includes('Fruit of the mystery'))).toHaveLength(5);
  expect(said.at(-1)).toBe(said[0]);

  await button(page, 'Finish').click({ clickCount: 10 });
  await expect(page.getByRole('heading', { name: 'Amen' })).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByRole('checkbox', { name: 'Rosary' })).toBeChecked();
  await page.getByRole('tab', { name: 'Pray' }).click();
  await expect(page.getByText('Prayer book')).toBeVisible();
  await expect(page.getByText('Continue praying')).toHaveCount(0);
});

test('an interrupted Rosary resumes at its bead, or starts afresh', async ({ page }) => {
  await openRosary(page);
  await button(page, 'Begin').click();
  await goOn(page, 29);
  await page.keyboard.press('ArrowLeft');
  // Writes are made in order, so once this choice shows, the place has been saved.
  await button(page, 'Options').click();
  await page.getByRole('radio', { name: 'Latin' }).click();
  await expect(words(page)).toContainText('Ave Maria');

  await page.reload();
  await expect(counter(page)).toHaveText('Decade 2 · Bead 4 of 10');
  await page.keyboard.press('Space');
  await button(page, 'Close').click();
  await button(page, 'Continue').click();
  await expect(counter(page)).toHaveText('Decade 2 · Bead 5 of 10');
  await goOn(page, 1);
  await button(page, 'Close').click();
  await expect(page.getByText('Decade 2 · Bead 6 of 10')).toBeVisible();

  await button(page, 'Start afresh').click();
  await button(page, 'Begin').click();
  await expect(counter(page)).toHaveText('Prayer 1 of 7');
});

test('a Rosary on one’s own beads ticks the habit too', async ({ page }) => {
  await openRosary(page);
  await button(page, 'I prayed on my own beads').click();
  await button(page, 'Record it').click();
  await expect(page.getByRole('alert')).toContainText('Your Rosary is recorded');
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { name: 'Rosary' })).toBeChecked();
});

test('a deep link meets the lock, and lands back after subscribing', async ({ page }) => {
  await openApp(page);
  await onboard(page, []);
  for (const path of ['/rosary', '/rosary/glorious']) {
    await page.goto(path);
    await expect(page).toHaveURL(/\/paywall/);
  }
  await subscribe(page);
  await expect(page).toHaveURL('/rosary/glorious');
  await expect(page.getByRole('heading', { name: 'Glorious Mysteries' })).toBeVisible();
});

test('a chaplet is free, and an hour on one bead is not logged as prayer', async ({ page }) => {
  await openChaplet(page, 'twelve-stars');
  await goOn(page, 24);
  await page.clock.setSystemTime('2027-01-14T10:00:00-05:00');
  await button(page, 'Finish').click();
  await expect(counter(page)).toHaveText(/^[56] minutes$/);
});

test('only a voice on the device reads aloud, and the beads follow it', async ({ page }) => {
  await installVoices(page, [NETWORK_VOICE, { name: 'Local', lang: 'en-GB', localService: true }]);
  await openChaplet(page, 'divine-mercy');
  await turnOn(page, 'Read aloud', 'Move on by itself');
  await button(page, 'Done').click();
  await expect(counter(page)).toContainText('Decade');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();

  const spoken = await page.evaluate<string[]>('spoken');
  expect(spoken[0]).toContain('In the name of the Father');
  expect(spoken.filter((line) => !line.startsWith('Local: '))).toEqual([]);
});

test('with only a network voice it says so, and moves on in silence', async ({ page }) => {
  await installVoices(page, [NETWORK_VOICE]);
  await openChaplet(page, 'divine-mercy');
  await turnOn(page, 'Read aloud', 'Move on by itself');
  await expect(page.getByRole('alert')).toContainText('no offline English voice');
  await button(page, 'Done').click();
  await expect(counter(page)).toHaveText('Prayer 2 of 5');
  expect(await page.evaluate('spoken')).toEqual([]);
});
