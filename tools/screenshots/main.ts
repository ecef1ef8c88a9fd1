import { chromium, type Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import type { Day } from '../../src/domain/day';
import { chromiumLaunchOptions } from '../chromium';
import { becomeSampleUser } from '../sample-user';
import { watchLoading } from '../settle';
import { serveSite } from '../web/site-server';
import { composeStrip, PHONE, SCALE } from './strip';

const OUTPUT = 'docs/screenshots.png';
const SAINT_THOMAS_AQUINAS = '2027-01-28' as Day;

async function prayToSecondDecade(page: Page) {
  for (let step = 0; step < 26; step++) await page.keyboard.press('ArrowRight');
}

const SCREENS = [
  { path: '/' },
  { path: '/rosary/luminous', dark: true, prepare: prayToSecondDecade },
  { path: '/bible/john/1' },
  { path: '/calendar' },
  { path: '/progress', dark: true },
];

async function takeScreenshots(baseURL: string) {
  const options = chromiumLaunchOptions();
  // Coloured fringes on the type would show once the picture is scaled.
  options.args?.push('--disable-lcd-text', '--font-render-hinting=none');
  await using browser = await chromium.launch(options);
  const page = await browser.newPage({
    baseURL,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  page.setDefaultTimeout(120_000);
  const settle = await watchLoading(page);
  await page.clock.setSystemTime(`${SAINT_THOMAS_AQUINAS}T09:00:00-05:00`);
  await becomeSampleUser(page, { lastDay: SAINT_THOMAS_AQUINAS, days: 67, habits: 4 });

  const pictures = [];
  for (const { path, dark, prepare } of SCREENS) {
    await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
    await page.goto(path);
    await settle();
    await prepare?.(page);
    await settle();
    pictures.push(await page.screenshot());
  }
  const strip = await composeStrip(browser, pictures);
  writeFileSync(OUTPUT, strip);
  console.log(`Wrote ${OUTPUT}, ${Math.round(strip.length / 1000)} KB`);
}

void serveSite('dist').then(({ url, close }) => takeScreenshots(url).finally(close));
