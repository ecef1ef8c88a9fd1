import type { Browser } from '@playwright/test';

export const PHONE = { width: 392, height: 856 };
/** Every length here divides by four, so that at this scale each screen keeps its own pixels. */
export const SCALE = 1.25;

const STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 36px; background: #ddd3bd }
  img { width: ${PHONE.width}px; border: 4px solid #26211a; border-radius: 36px; background: #26211a }`;

/** Stands the screens side by side, each in a phone's frame. */
export async function composeStrip(browser: Browser, screens: Buffer[]) {
  const page = await browser.newPage({ deviceScaleFactor: SCALE });
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  return page.screenshot({ fullPage: true });
}
