import { test as base, expect, type Page, type Request } from '@playwright/test';
import { readManifest } from '../../tools/content/built';
import { press } from './controls';

export { expect };

const ORDINARY_THURSDAY = '2027-01-14T09:00:00-05:00';
const PLAYWRIGHTS_OWN = 'Service Worker registration blocked by Playwright';

/**
 * Fails on any console error or warning, uncaught exception, breach of the content security policy
 * or request to another origin, in any tab. A test that provokes one on purpose takes it out of
 * `browserErrors` and checks it.
 */
export const test = base.extend<{ browserErrors: string[] }>({
  browserErrors: [
    async ({ context, baseURL }, runTest) => {
      const errors: string[] = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && message.text() !== PLAYWRIGHTS_OWN)
          errors.push(`${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (thrown) =>
        errors.push(thrown.error().stack || thrown.error().message),
      );
      const checkOrigin = (request: Request) => {
        if (new URL(request.url()).origin !== baseURL && request.failure()?.errorText !== 'csp')
          errors.push(`Requested ${request.url()}`);
      };
      context.on('requestfinished', checkOrigin).on('requestfailed', checkOrigin);
      // A violation that the page catches, such as a trial of `eval`, logs nothing by itself.
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
          console.error(`Content Security Policy: ${violatedDirective} blocked ${blockedURI}`),
        ),
      );
      await runTest(errors);
      expect(errors, 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],
});

/** For a test that makes a statement fail: SQLite warns of it, and nothing else may be logged. */
export function expectSqliteWarning(browserErrors: string[], code: string) {
  expect(browserErrors.join()).toContain(code);
  for (const warning of browserErrors.splice(0)) expect(warning).toMatch(/^sqlite3_step\(\)/);
}

/** Call it in a test, a group or a file that needs the Bible's text. */
export function skipWithoutTexts() {
  test.skip(!readManifest().hasTexts, 'content.db was built without the texts');
}

/** The clock runs on from `at`, across reloads too: a stopped `Date` would stall animations. */
export async function openApp(page: Page, { at = ORDINARY_THURSDAY, path = '/' } = {}) {
  await page.clock.setSystemTime(at);
  await page.goto(path);
}

/** As if the app came back to the foreground at `instant`. */
export async function moveClock(page: Page, instant: string) {
  await page.clock.setSystemTime(instant);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
}

const reachToday = (page: Page) => expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

/** From the first screen to Today, with the named starter habits. */
export async function onboard(page: Page, habitNames: string[]) {
  await press(page, 'Continue');
  for (const name of habitNames) {
    // Anchored, since one habit's description may name another.
    const habit = page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
    await habit.click();
    await expect(habit).toBeChecked();
  }
  await press(page, 'Begin');
  await reachToday(page);
}

export async function skipOnboarding(page: Page) {
  await press(page, 'Skip');
  await reachToday(page);
}

/** Subscribes after onboarding, opening the Paywall unless it is open already. */
export async function subscribe(page: Page) {
  const isPaywall = (url: URL) => url.pathname === '/paywall';
  if (!isPaywall(new URL(page.url()))) await page.goto('/paywall');
  await press(page, 'Subscribe');
  await expect(page).not.toHaveURL(isPaywall);
}
