import { globSync } from 'node:fs';
import app from '../app.json';
import { readManifest } from '../tools/content/built';
import { becomeSampleUser } from '../tools/sample-user';
import { watchLoading } from '../tools/settle';
import { expect, test } from './support/app';
import { axeFindings, layoutFindings } from './support/inspect';
import { FIRST_VISIT, TOUR } from './support/tour-stops';

const TODAY = '2027-01-14';
const PAGE_COLOURS = { dark: 'rgb(22, 20, 15)', light: 'rgb(248, 243, 232)' };

test.use({ viewport: { width: 320, height: 640 } });

async function inspect(page, settle, place) {
  await settle();
  const findings = await layoutFindings(page);
  for (const [colorScheme, colour] of Object.entries(PAGE_COLOURS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main:visible')).toHaveCSS('background-color', colour);
    await settle();
    findings.push(...(await axeFindings(page)).map((finding) => `${colorScheme}, ${finding}`));
  }
  expect.soft(findings, place).toEqual([]);
  await expect(page.getByText(/could not be (loaded|shown)/)).toHaveCount(0);
}

const visit = (page, settle, { path, title, steps }) =>
  test.step(path, async () => {
    await page.goto(path);
    await inspect(page, settle, path);
    expect.soft(await page.title(), path).toBe(`${title} · ${app.expo.name}`);
    expect.soft(await page.locator('main :focus').count(), `focus at ${path}`).toBe(1);
    for (const [index, step] of steps.entries()) {
      await step(page);
      await inspect(page, settle, `${path}, step ${index + 1}`);
    }
  });

test('every route has a stop', () => {
  const paths = [FIRST_VISIT, ...Object.values(TOUR).flat()].map(({ path }) => path.split('?')[0]);
  // As in the router, a fixed name wins over a parameter, and “not found” takes what is left.
  const vagueness = (file) => (file.startsWith('+') ? Infinity : file.split('[').length);
  const files = globSync('**/[!_]*.tsx', { cwd: 'src/app' })
    .map((file) => file.replaceAll('\\', '/'))
    .sort((one, other) => vagueness(one) - vagueness(other));
  const patternOf = (file) =>
    `/${file}`
      .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
      .replace(/\[\w+\]/g, '[^/]+')
      .replace('+not-found', '.+');
  const visited = paths.map((path) => files.find((file) => path.match(`^${patternOf(file)}/?$`)));
  expect(new Set(visited)).toEqual(new Set(files));
});

test('a tour of the first visit', async ({ page }) => {
  await page.clock.setSystemTime(`${TODAY}T09:00:00-05:00`);
  await visit(page, await watchLoading(page), FIRST_VISIT);
});

for (const [part, stops] of Object.entries(TOUR)) {
  test(`a tour of ${part}`, async ({ page }) => {
    test.slow();
    const settle = await watchLoading(page);
    await page.clock.setSystemTime(`${TODAY}T09:00:00-05:00`);
    await becomeSampleUser(page, { lastDay: TODAY, days: 60, habits: 6 });
    for (const stop of stops) {
      if (!stop.needsTexts || readManifest().hasTexts) await visit(page, settle, stop);
    }
  });
}
