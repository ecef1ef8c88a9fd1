import { expect as baseExpect, type Page, type Request } from '@playwright/test';

const expect = baseExpect.configure({ timeout: 60_000 });

type Counting = typeof window & { unanswered: Set<string> };

/** Runs in the page: keeps count of the questions that the SQL workers have not yet answered. */
function countQueries() {
  const unanswered = ((window as Counting).unanswered = new Set<string>());
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, transfer) {
    unanswered.add(message.id);
    this.onmessage = ({ data }) => unanswered.delete(data.id);
    Reflect.apply(postMessage, this, [message, transfer]);
  };
}

/** Runs in the page: whether a few frames pass with nothing asked for and nothing changed. */
async function isAtRest() {
  await document.fonts.ready;
  const before = document.body.innerHTML;
  for (let frame = 0; frame < 6; frame++) {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
    if ((window as Counting).unanswered.size > 0) return false;
  }
  return document.body.innerHTML === before;
}

/** Call it before the page opens. It gives a function that waits until a screen has really loaded. */
export async function watchLoading(page: Page) {
  await page.addInitScript(countQueries);
  const scripts = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) scripts.clear();
    if (request.url().includes('/_expo/')) scripts.add(request);
  });
  page.on('requestfinished', (request) => scripts.delete(request));
  page.on('requestfailed', (request) => scripts.delete(request));

  const isLoaded = async () =>
    scripts.size === 0 && (await page.evaluate(isAtRest)) && scripts.size === 0;
  return async function settle() {
    await expect(page.locator('h1:visible')).toHaveCount(1);
    await expect.poll(isLoaded, { intervals: [20] }).toBe(true);
    await expect(page.locator('[aria-label=Loading]')).toHaveCount(0);
  };
}
