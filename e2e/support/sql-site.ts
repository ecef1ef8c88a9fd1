import { test as base } from '@playwright/test';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { DatabaseSync } from 'node:sqlite';
import sirv from 'sirv';

const PAGE = '<!doctype html><title>SQL</title><script src="/generated/sql-host.js"></script>';

function sampleDatabase(path) {
  const db = new DatabaseSync(path);
  db.exec("CREATE TABLE verse AS SELECT randomblob(2000000) AS padding, 'Amen' AS text");
  db.close();
  return readFileSync(path);
}

/** The built workers on a bare page, beside a database whose download a test can spoil. */
export const test = base.extend({
  site: async ({ page }, provide, testInfo) => {
    const database = sampleDatabase(testInfo.outputPath('content.db'));
    const half = database.subarray(0, 2 ** 20);
    const deliveries = {
      whole: (response) => response.end(database),
      short: (response) => response.end(half),
      stalled: (response) => response.write(half),
      dropped: (response) => response.write(half, () => response.destroy()),
      missing: (response) => response.writeHead(404).end(),
      'a web page': (response) => response.end(PAGE),
    };
    const files = sirv('public');
    const server = createServer((request, response) => {
      if (request.url === '/') return response.setHeader('Content-Type', 'text/html').end(PAGE);
      if (request.url !== '/content.db') return files(request, response);
      site.downloads += 1;
      deliveries[site.delivery](response);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');

    const site = {
      url: `http://127.0.0.1:${server.address().port}/`,
      source: (version) => ({ url: '/content.db', version, bytes: database.length }),
      delivery: 'whole',
      downloads: 0,
    };
    await page.goto(site.url);
    await provide(site);
    server.close().closeAllConnections();
  },
});

const driverIn = (handle) => ({
  query: (...request) => handle.evaluate((driver, request) => driver.query(...request), request),
  close: () => handle.evaluate((driver) => driver.close()),
});

export const claim = (page) => page.evaluate(() => window.sqlHost.claim());

export const openUser = async (page) =>
  driverIn(await page.evaluateHandle(() => window.sqlHost.openUser()));

export const openContent = async (page, source) =>
  driverIn(
    await page.evaluateHandle((source) => {
      window.progress = [];
      return window.sqlHost.openContent(source, (fraction) => window.progress.push(fraction));
    }, source),
  );

export const progress = (page) => page.evaluate(() => window.progress);

/** Every byte that one pool holds on disk, a character each. */
export const storedText = (page, pool) =>
  page.evaluate(async (pool) => {
    const root = await navigator.storage.getDirectory();
    const folder = await (await root.getDirectoryHandle(`.${pool}`)).getDirectoryHandle('.opaque');
    const files = await Array.fromAsync(folder.values(), (entry) => entry.getFile());
    return new TextDecoder('latin1').decode(await new Blob(files).arrayBuffer());
  }, pool);
