import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../chromium';

const IMAGES = [
  { name: 'assets/images/icon', size: 1024, style: '' },
  // Android may mask all but a central circle, 61% of the width.
  { name: 'assets/images/adaptive-icon', size: 1024, style: '#emblem { scale: 0.68 }' },
  {
    name: 'assets/images/splash-icon',
    size: 1024,
    style: '#emblem { scale: 1.1 } #ground { display: none }',
  },
  {
    name: 'assets/images/favicon',
    size: 96,
    style: '#emblem { scale: 1.15 } #ground { rx: 40px }',
  },
  // Android draws a notification's icon as a silhouette.
  {
    name: 'assets/images/notification-icon',
    size: 96,
    style:
      '#emblem { scale: 1.15 } #ground, [fill="url(#glow)"] { display: none } svg { filter: brightness(0) invert(1) }',
  },
  { name: 'public/icons/192', size: 192, style: '' },
  { name: 'public/icons/512', size: 512, style: '' },
  // A launcher keeps a central circle, 80% of the width.
  { name: 'public/icons/maskable', size: 512, style: '#emblem { scale: 0.88 }' },
];

async function renderIcons() {
  const svg = readFileSync('tools/icons/icon.svg', 'utf8');
  await using browser = await chromium.launch(chromiumLaunchOptions());
  for (const { name, size, style } of IMAGES) {
    const path = `${name}.png`;
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: true });
    console.log(`Wrote ${path}`);
  }
}

void renderIcons();
