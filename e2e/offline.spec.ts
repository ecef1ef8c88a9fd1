import { globSync } from 'node:fs';
import { expect, openApp, skipOnboarding, skipWithoutTexts } from './support/app';
import { button } from './support/controls';
import { test } from './support/offline-site';

skipWithoutTexts();

const nextRelease = (page) => page.locator('[data-release=next]');

/** Each cached path, with its size. */
const cached = (page) =>
  page.evaluate(async () => {
    const sizes = {};
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        const path = decodeURIComponent(new URL(request.url).pathname);
        sizes[path] = (await (await cache.match(request)).blob()).size;
      }
    }
    return sizes;
  });

/** Looks for an update, and gives how its installation ended. */
const takeUpdate = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    if (worker.state === 'installing') await new Promise((done) => (worker.onstatechange = done));
    return worker.state;
  });

async function goOffline(context, site) {
  site.shutDown();
  await context.setOffline(true);
}

async function expectJonah(page) {
  await page.goto('/bible/jonah/2');
  await expect(page.getByText(/prepared a great fish/)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    const persist = navigator.storage?.persist.bind(navigator.storage);
    if (persist) navigator.storage.persist = () => (window.askedToPersist = true) && persist();
  });
  await openApp(page);
  await skipOnboarding(page);
  await expect(page.getByText('Today’s Gospel')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
});

test('after one visit, the Bible, Saints, Dictionary and Trivia load with the network off', async ({
  page,
  context,
  site,
}) => {
  await goOffline(context, site);
  await page.close();
  const later = await context.newPage();
  await expectJonah(later);
  const fonts = await later.evaluate(() =>
    Array.fromAsync(document.fonts, async (font) => (await font.load()).status),
  );
  expect(new Set(fonts)).toEqual(new Set(['loaded']));

  await later.goto('/saints/jude');
  await expect(later.getByText(/Thaddeus/).first()).toBeVisible();
  await later.goto('/dictionary/alb');
  await expect(later.getByText(/white/).first()).toBeVisible();
  await later.goto('/trivia');
  await button(later, /^(Begin|Start)/)
    .first()
    .click();
  await expect(later.getByRole('group', { name: 'Answers' }).getByRole('button')).toHaveCount(4);
});

test('it can be installed, asks to persist, and caches every file but the texts', async ({
  page,
  context,
  site,
}) => {
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  const built = globSync('{_expo,assets,generated}/**/*.{js,css,ttf,wasm}', { cwd: 'dist' });
  const icons = JSON.parse(data).icons.map(({ src }) => src);
  const paths = Object.keys(await cached(page));
  expect(paths).toEqual(expect.arrayContaining([...icons, ...built.map((file) => `/${file}`)]));
  expect(paths.filter((path) => path.endsWith('.db'))).toEqual([]);
  expect(site.downloads).toBe(1);
});

test('an update taken just before going offline spares the open tab, and brings its texts', async ({
  page,
  context,
  site,
}) => {
  await site.release();
  expect(await takeUpdate(page)).toBe('installed');
  await goOffline(context, site);

  await page.getByRole('tab', { name: 'Bible' }).click();
  await button(page, /^Genesis/)
    .first()
    .click();
  await expect(page).toHaveURL(/\/bible\/genesis/);
  await expect(page.getByRole('heading', { name: /^Genesis/ }).first()).toBeVisible();

  await expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(500);
    await page.goto('/');
    expect(await nextRelease(page).count()).toBe(1);
  }).toPass();
  await expect(page.getByText('Today’s Gospel')).toBeVisible();
  await expectJonah(page);

  const spareCopies = async () =>
    Object.entries(await cached(page)).filter(([path]) => path.startsWith('/content/'));
  await expect.poll(spareCopies).toEqual([[expect.any(String), 0]]);
});

test('an update whose texts do not arrive is not taken', async ({ page, context, site }) => {
  await site.release();
  site.spoilsTexts = true;
  expect(await takeUpdate(page)).toBe('redundant');
  await goOffline(context, site);
  await page.goto('about:blank');
  await expectJonah(page);
  await expect(nextRelease(page)).toHaveCount(0);
});

test('the page can reach no other origin, and runs no inline script', async ({
  page,
  site,
  browserErrors,
}) => {
  // The test's own server, under a name that makes it another origin.
  const other = site.url.replace('127.0.0.1', 'localhost');
  await page.evaluate((other) => {
    window.refused = [];
    document.onsecuritypolicyviolation = (event) => window.refused.push(event.effectiveDirective);
    const add = (tag, fields) =>
      document.body.append(Object.assign(document.createElement(tag), fields));
    fetch(other, { mode: 'no-cors' }).catch(() => {});
    add('img', { src: `${other}/icons/192.png` });
    add('script', { text: 'window.ran = true' });
  }, other);
  await expect
    .poll(() => page.evaluate(() => window.refused.sort()))
    .toEqual(['connect-src', 'img-src', 'script-src-elem']);
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
  for (const error of browserErrors.splice(0)) expect(error).toMatch(/Content Security Policy/);
});
