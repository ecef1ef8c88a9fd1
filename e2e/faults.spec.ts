import { expect, expectSqliteWarning, onboard, openApp, test } from './support/app';
import { button } from './support/controls';
import { chooseFile, download, VERSION_1 } from './support/files';
import { openUser } from './support/sql-site';

const PAGE_BYTES = 8192;
const SCRIBBLE = 'scribbled over by a failing disk';

const rosary = (page) => page.getByRole('checkbox', { name: 'Rosary' });

async function saveFile(page, buttonName) {
  await button(page, buttonName).click();
  await expect(page.getByRole('dialog')).toContainText('examination of conscience');
  return download(page, 'Save');
}

/** Writes into the stored `user.db` from a page on which the app is not running. */
async function scribble(page, offset) {
  await page.goto('/generated/sql-host.js');
  const write = async ({ offset, data }) => {
    const POOL_HEADER_BYTES = 4096;
    const root = await navigator.storage.getDirectory();
    const pool = await (await root.getDirectoryHandle('.user')).getDirectoryHandle('.opaque');
    for await (const entry of pool.values()) {
      if (!(await (await entry.getFile()).text()).startsWith('/user.db\0')) continue;
      const stream = await entry.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: POOL_HEADER_BYTES + offset, data });
      await stream.close();
    }
  };
  await expect(() => page.evaluate(write, { offset, data: SCRIBBLE })).toPass();
  await page.goto('/');
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await onboard(page, ['Rosary']);
});

test('a damaged file can be saved, and is kept unchanged beside an imported backup', async ({
  page,
}) => {
  await scribble(page, 0);
  await expect(page.getByText('The file that holds them is damaged')).toBeVisible();
  const damaged = (await saveFile(page, 'Save the file')).bytes;
  expect(damaged.indexOf(SCRIBBLE)).toBe(0);
  expect(damaged.includes('Rosary')).toBe(true);

  await chooseFile(page, 'Import a backup', VERSION_1.slice(0, 99));
  await button(page, 'Close').click();
  await chooseFile(page, 'Import a backup', VERSION_1);
  await button(page, 'Restore').click();
  await expect(page.getByRole('checkbox', { name: 'Morning Prayer' })).toBeChecked();

  await page.goto('/settings');
  const kept = await saveFile(page, /^Save the file that was set aside/);
  expect(kept.bytes.equals(damaged)).toBe(true);

  await button(page, /^Erase all data/).click();
  await button(page, 'Erase everything').click();
  await expect(page).toHaveURL('/onboarding');
  expect(await page.evaluate(() => window.sqlHost.userFile.listSetAside())).toEqual([]);
});

test('damage deep in the file is explained when it is met, and has a way out', async ({
  page,
  browserErrors,
}) => {
  const { query } = await openUser(page);
  const [{ rootpage }] = await query("SELECT rootpage FROM sqlite_schema WHERE name = 'habit'");
  await scribble(page, (rootpage - 1) * PAGE_BYTES);
  await button(page, 'Start with no records').click();
  await button(page, 'Set it aside and start').click();
  await onboard(page, ['Rosary']);
  await expect(rosary(page)).toBeVisible();
  expectSqliteWarning(browserErrors, 'SQLITE_CORRUPT');
});

test('a database from a newer app is explained and left as it is', async ({ page }) => {
  await (await openUser(page)).query('PRAGMA user_version = 99');
  await page.reload();
  await expect(page.getByText('Your records need a newer app')).toBeVisible();
  const USER_VERSION_OFFSET = 60;
  expect((await saveFile(page, 'Save the file')).bytes.readInt32BE(USER_VERSION_OFFSET)).toBe(99);

  await (await openUser(page)).query('PRAGMA user_version = 1');
  await button(page, 'Try again').click();
  await expect(rosary(page)).toBeVisible();
});

test('a failed write is shown, and loses no typed text', async ({ page, browserErrors }) => {
  await page.goto('/habits/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Angelus');
  const { query } = await openUser(page);
  await query(`CREATE TEMP TRIGGER noRoom BEFORE INSERT ON habitSchedule
    BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/could not be saved.*disk is full/);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Angelus');

  await query('DROP TRIGGER noRoom');
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL('/habits/new');
  expect(await query('SELECT name FROM habit')).toEqual([{ name: 'Rosary' }, { name: 'Angelus' }]);
  expectSqliteWarning(browserErrors, 'SQLITE_CONSTRAINT');
});

test('an import that fills the disk is shown and changes nothing', async ({
  page,
  browserErrors,
}) => {
  await button(page, 'Settings').click();
  await (await openUser(page)).query('PRAGMA max_page_count = 1');
  await chooseFile(
    page,
    /^Import a backup/,
    VERSION_1.replace('Deo gratias', 'Amen '.repeat(9999)),
  );
  await button(page, 'Replace my records').click();
  await expect(page.getByRole('dialog', { name: 'Backup could not be imported' })).toContainText(
    'no free space',
  );
  await page.goto('/');
  await expect(rosary(page)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  expectSqliteWarning(browserErrors, 'SQLITE_FULL');
});

test('a second tab is told why it must wait, and opens when the first closes', async ({
  page,
  context,
}) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expect(second.getByRole('button')).toHaveText(['Try again']);
  await page.close();
  await button(second, 'Try again').click();
  await expect(rosary(second)).toBeVisible();
});

test('a second tab does not hang when the browser ignores an aborted lock request', async ({
  page,
  context,
}) => {
  const secondPage = await context.newPage();
  await secondPage.addInitScript(() => {
    const requestLock = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (name, options, callback) =>
      requestLock(name, { ...options, signal: undefined }, callback);
  });
  await secondPage.goto('/');
  await expect(secondPage.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await button(secondPage, 'Try again').click();
  await expect(rosary(secondPage)).toBeVisible();
});

test('a crashed screen offers a way back', async ({ page, browserErrors }) => {
  const { query } = await openUser(page);
  await query("REPLACE INTO entitlement VALUES (1, 0, 'not a date', '')");
  await page.reload();
  await button(page, 'Settings').click();
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(rosary(page)).toBeVisible();
  expect(browserErrors.splice(0).join()).toContain('Invalid time value');
});
