import { expect, openApp, skipOnboarding, test } from './support/app';
import { button, press, text } from './support/controls';

const LIE = { id: 'lied-for-myself', text: 'I lied to protect myself or to gain something.' };

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
  await page.getByRole('tab', { name: 'Pray' }).click();
  await press(page, /^Mercy Moment/);
});

async function tickLie(page) {
  await press(page, /^Truth and speech/);
  await page.getByRole('checkbox', { name: LIE.text }).click();
  await press(page, 'All parts');
}

/** How often the prompt is in all that the browser stores. The bundled content has it too. */
const traces = (page) =>
  page.evaluate(async (needles) => {
    const { localStorage, sessionStorage, history, location } = window;
    const texts = [
      JSON.stringify([
        localStorage,
        sessionStorage,
        history.state,
        location.href,
        document.title,
        document.cookie,
      ]),
    ];
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'directory') entries.push(...(await Array.fromAsync(entry.values())));
      else
        texts.push(new TextDecoder('latin1').decode(await (await entry.getFile()).arrayBuffer()));
    }
    const counts = texts.flatMap((text) => needles.map((needle) => text.split(needle).length - 1));
    return counts.reduce((sum, count) => sum + count);
  }, Object.values(LIE));

test('unsaved ticks reach the list, are stored nowhere, and go with a restart', async ({
  page,
}) => {
  await press(page, 'Examine my conscience');
  await expect(button(page, 'Begin')).toBeVisible();
  const untouched = await traces(page);
  await tickLie(page);
  await expect(page).toHaveURL('/mercy/examination');
  await press(page, 'See my list');
  await expect(text(page, LIE.text)).toHaveCSS('font-size', '22px');
  await expect(text(page, 'I am heartily sorry')).toBeVisible();
  expect(await traces(page)).toBe(untouched);

  await page.reload();
  await expect(text(page, 'Nothing is ticked')).toBeVisible();
});

for (const presses of [
  ['Clear', 'Erase every tick'],
  ['I went to confession', 'Today'],
]) {
  test(`saved ticks outlast a restart, and "${presses[0]}" erases their bytes`, async ({
    page,
  }) => {
    await press(page, 'Examine my conscience');
    await expect(button(page, 'Begin')).toBeVisible();
    const untouched = await traces(page);
    await tickLie(page);
    await press(page, 'Save for later');
    await expect(text(page, 'Saved on this device')).toBeVisible();
    expect(await traces(page)).toBe(untouched + 1);

    await page.goto('/mercy/summary');
    await expect(text(page, LIE.text)).toBeVisible();
    for (const name of presses) await press(page, name);
    await expect(text(page, 'Between you and God')).toBeVisible();
    await expect(page.getByText(LIE.text)).toHaveCount(0);
    expect(await traces(page)).toBe(untouched);
  });
}

test('the examination fits the state of life, and a child meets only a child’s', async ({
  page,
}) => {
  await press(page, 'Examine my conscience');
  await expect(button(page, 'Chastity')).toBeVisible();
  await expect(button(page, 'In marriage')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Married' }).click();
  await expect(button(page, 'In marriage')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Child' }).click();
  await expect(button(page, /Chastity|In marriage/)).toHaveCount(0);
  for (const name of ['Begin', 'Next', 'Next', 'See my list']) await press(page, name);
  await expect(page).toHaveURL('/mercy/summary');
});

test('ten taps record one confession, which is backdated and removed', async ({ page }) => {
  await press(page, 'I went to confession');
  await button(page, 'Today').evaluate((today) => {
    for (let tap = 0; tap < 10; tap++) today.click();
  });
  await press(page, /^Last confession Today/i);
  await expect(button(page, /^Change /)).toHaveCount(1);

  await press(page, 'Change January 14, 2027');
  await expect(button(page, /January 15/)).toBeDisabled();
  await press(page, /January 9\b/);
  await expect(text(page, '5 days ago')).toBeVisible();
  await page.goto('/mercy/summary');
  await expect(text(page, 'My last confession was 5 days ago.')).toBeVisible();

  await page.goto('/mercy/confessions');
  await press(page, 'Remove January 9, 2027');
  await press(page, 'Remove');
  await expect(text(page, 'No dates yet')).toBeVisible();
});

test('the guide leads someone back, with the act of contrition in its place', async ({ page }) => {
  await press(page, /^How to go to confession/);
  await expect(text(page, 'I am heartily sorry')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Will the priest tell anyone?' })).toBeVisible();
});
