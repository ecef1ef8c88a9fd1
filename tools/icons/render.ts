import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../chromium';

const IMAGES = [
  { name: 'icon', size: 1024, style: '' },
  // Android may mask all but a central circle, 61% of the width.
  { name: 'adaptive-icon', size: 1024, style: '#emblem { scale: 0.68 }' },
  { name: 'splash-icon', size: 1024, style: '#emblem { scale: 1.1 } #ground { display: none }' },
  { name: 'favicon', size: 96, style: '#emblem { scale: 1.15 } #ground { rx: 40px }' },
];

async function renderIcons() {
  const svg = readFileSync('tools/icons/icon.svg', 'utf8');
  await using browser = await chromium.launch(chromiumLaunchOptions());
  for (const { name, size, style } of IMAGES) {
    const path = `assets/images/${name}.png`;
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: true });
    console.log(`Wrote ${path}`);
  }
}

void renderIcons();
