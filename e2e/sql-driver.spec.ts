import { expect } from '@playwright/test';

import { sqlContract } from '../test/sql-contract';
import { claim, openContent, openUser, progress, storedText, test } from './support/sql-site';

const AMEN = [{ text: 'Amen' }];

test.beforeEach(async ({ page, site }) => {
  await expect(page).toHaveURL(site.url);
  expect(await claim(page)).toBe(true);
});

for (const [behaviour, check] of Object.entries(sqlContract)) {
  test(`the browser driver ${behaviour}`, async ({ page }) => check(await openUser(page)));
}

test('a reload keeps commits, drops an unfinished write and is no second tab', async ({ page }) => {
  await (await openUser(page)).query('CREATE TABLE tick (body)');
  for (let reloads = 0; reloads < 8; reloads += 1) {
    expect(await claim(page)).toBe(true);
    const { query } = await openUser(page);
    expect(await query('SELECT count(*) AS n FROM tick WHERE body = 1')).toEqual([{ n: reloads }]);
    await query('INSERT INTO tick VALUES (1)');
    // A small cache spills the unfinished write into the file, which the journal must then undo.
    await query('PRAGMA cache_size = 10');
    await query('BEGIN');
    await query('UPDATE tick SET body = randomblob(200000)');
    await page.reload();
  }
});

test('a reload in the middle of a long query opens the database again', async ({ page }) => {
  const { query } = await openUser(page);
  await query("CREATE TABLE note AS SELECT 'Amen' AS text");
  query('WITH RECURSIVE c(n) AS (SELECT 1 UNION ALL SELECT n FROM c) SELECT count(*) FROM c').catch(
    () => {},
  );
  await page.reload();
  expect(await claim(page)).toBe(true);
  expect(await (await openUser(page)).query('SELECT text FROM note')).toEqual(AMEN);
});

test('a second tab is refused, harms nothing and takes over when the first closes', async ({
  page,
  context,
  site,
}) => {
  const { query } = await openUser(page);
  const second = await context.newPage();
  await second.goto(site.url);
  expect(await claim(second)).toBe(false);
  await query("CREATE TABLE note AS SELECT 'Amen' AS text");

  await page.close();
  expect(await claim(second)).toBe(true);
  expect(await (await openUser(second)).query('SELECT text FROM note')).toEqual(AMEN);
});

test('deleted text is in no stored file', async ({ page }) => {
  const { query } = await openUser(page);
  await query('PRAGMA secure_delete = ON');
  await query("CREATE TABLE note AS SELECT 'told in confidence' AS text");
  expect(await storedText(page, 'user')).toContain('told in confidence');
  await query('DELETE FROM note');
  expect(await storedText(page, 'user')).not.toContain('told in confidence');
});

test('content is fetched once a version, with progress, and is read-only', async ({
  page,
  site,
}) => {
  await openContent(page, site.source('one'));
  const fractions = await progress(page);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);

  await page.reload();
  const { query } = await openContent(page, site.source('one'));
  expect(site.downloads).toBe(1);
  expect(await query('SELECT text FROM verse')).toEqual(AMEN);
  await expect(query('DELETE FROM verse')).rejects.toThrow(/readonly/);

  await page.reload();
  await openContent(page, site.source('two'));
  expect(site.downloads).toBe(2);
  expect((await storedText(page, 'content')).length).toBeLessThan(site.source('two').bytes * 1.1);
});

for (const delivery of ['short', 'dropped', 'missing', 'a web page']) {
  test(`a download that is ${delivery} fails, and can be tried again`, async ({ page, site }) => {
    site.delivery = delivery;
    await expect(openContent(page, site.source('one'))).rejects.toThrow();
    site.delivery = 'whole';
    const { query } = await openContent(page, site.source('one'));
    expect(await query('SELECT text FROM verse')).toEqual(AMEN);
  });
}

test('a stalled download delays no write, and starts again after a reload', async ({
  page,
  site,
}) => {
  site.delivery = 'stalled';
  openContent(page, site.source('one')).catch(() => {});
  await expect.poll(async () => (await progress(page))?.at(-1)).toBeGreaterThan(0.5);
  await (await openUser(page)).query("CREATE TABLE note AS SELECT 'Amen' AS text");

  site.delivery = 'whole';
  await page.reload();
  const content = await openContent(page, site.source('one'));
  expect(await content.query('SELECT text FROM verse')).toEqual(AMEN);
  expect(await (await openUser(page)).query('SELECT text FROM note')).toEqual(AMEN);
});

test('a new content.db leaves user.db the same to the byte', async ({ page, site }) => {
  await openContent(page, site.source('one'));
  await (await openUser(page)).query("CREATE TABLE note AS SELECT 'Amen' AS text");
  const before = await storedText(page, 'user');

  await page.reload();
  await openContent(page, site.source('two'));
  expect(await (await openUser(page)).query('SELECT text FROM note')).toEqual(AMEN);
  expect(await storedText(page, 'user')).toBe(before);
});
