import {
  expect,
  expectSqliteWarning,
  moveClock,
  openApp,
  skipOnboarding,
  skipWithoutTexts,
  subscribe,
  test,
} from './support/app';
import { press } from './support/controls';
import { openUser } from './support/sql-site';

const editor = (page) => page.getByRole('textbox', { name: 'Journal entry' });

const query = async (page, sql) => (await openUser(page)).query(sql);

const bodies = async (page) =>
  (await query(page, 'SELECT bodyHtml FROM journalEntry')).map((row) => row.bodyHtml);

async function paste(page, type, contents) {
  await editor(page).evaluate(
    (element, [format, data]) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(format, data);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
    },
    [type, contents],
  );
}

async function write(page, text) {
  await press(page, 'New entry');
  await expect(editor(page)).toBeFocused();
  await page.keyboard.type(text);
}

// One test holds the editor's script back, which a service worker would serve from its cache.
test.use({ serviceWorkers: 'block' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await skipOnboarding(page);
  await subscribe(page);
  await page.goto('/journal');
});

test('an entry is written with formatting and a mood, found, and deleted after a question', async ({
  page,
}) => {
  await write(page, '2027. Thanks to ');
  await press(page, 'Bold');
  await page.keyboard.type('Thérèse');
  await press(page, 'Bold');
  await page.keyboard.type('\n1. Patience\n\n');
  await press(page, 'Quotation');
  await press(page, 'Italic');
  await page.keyboard.type('All is  grace');
  await press(page, 'Add a mood');
  await page.getByRole('radio', { name: 'Grateful' }).click();
  await press(page, 'Back');

  await page.getByRole('searchbox').fill('augustine');
  await expect(page.getByText('No entry matches')).toBeVisible();
  await page.getByRole('searchbox').fill('therese');
  await press(page, /Thursday, January 14.*Ordinary Time.*Thérèse.*Grateful/);
  expect(await editor(page).innerHTML()).toBe(
    '<p>2027. Thanks to <strong>Thérèse</strong></p><ol><li><p>Patience</p></li></ol>' +
      '<blockquote><p><em>All is  grace</em></p></blockquote>',
  );

  await press(page, 'Delete entry');
  await press(page, 'Cancel');
  expect(await bodies(page)).toHaveLength(1);
  await editor(page).pressSequentially('!');
  await press(page, 'Delete entry');
  await press(page, 'Delete');
  await expect(page.getByText('No entry matches')).toBeVisible();
  expect(await bodies(page)).toEqual([]);
});

test('lost draft: the text comes back after the app is killed', async ({ page, context }) => {
  await write(page, 'Stay with us, Lord');
  await expect.poll(() => bodies(page)).toEqual(['<p>Stay with us, Lord</p>']);
  // That reads on the app's own connection, where a row shows before its commit.
  await page.waitForTimeout(1000);
  const address = page.url();
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(address);
  await expect(editor(reopened)).toHaveText('Stay with us, Lord');
});

for (const [way, leave] of [
  ['the arrow', (page) => press(page, 'Back')],
  ['the browser', (page) => page.goBack()],
]) {
  test(`the last words are saved on going back at once with ${way}`, async ({ page }) => {
    await write(page, 'Amen');
    await leave(page);
    await expect(page.getByRole('button', { name: /Amen/ })).toBeVisible();
    await expect(page).toHaveURL('/journal');
  });
}

test('the last words are saved on going to the background', async ({ page }) => {
  await write(page, '');
  await page.clock.pauseAt('2027-01-14T09:30:00-05:00');
  await paste(page, 'text/plain', 'Amen');
  expect(await bodies(page)).toEqual([]);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => bodies(page)).toEqual(['<p>Amen</p>']);
});

test('an entry with no words leaves no row', async ({ page }) => {
  await write(page, '');
  await press(page, 'Back');
  await write(page, ' \na');
  await expect.poll(() => bodies(page)).toHaveLength(1);
  await page.keyboard.press('Backspace');
  await press(page, 'Back');
  await expect(page.getByText('Begin with a few words')).toBeVisible();
  expect(await bodies(page)).toEqual([]);
});

test('blanked entry: leaving before or after the editor loads changes nothing', async ({
  page,
  context,
}) => {
  await write(page, 'Keep this');
  await press(page, 'Back');
  await expect(page).toHaveURL('/journal');
  const before = await query(page, 'SELECT * FROM journalEntry');

  const { promise: allowed, resolve: allow } = Promise.withResolvers();
  await context.route('**/editor-*.js', (route) => allowed.then(() => route.continue()));
  await page.reload();
  await press(page, /Keep this/);
  await expect(page.getByRole('heading', { name: 'January 14, 2027' })).toBeVisible();
  await expect(editor(page)).toHaveCount(0);
  await press(page, 'Back');

  allow();
  await press(page, /Keep this/);
  await editor(page).click();
  await press(page, 'Back');
  await expect(page).toHaveURL('/journal');
  expect(await query(page, 'SELECT * FROM journalEntry')).toEqual(before);
});

test('long entry: 20,000 pasted characters all come back and scroll, and far more are refused', async ({
  page,
}) => {
  const text = `${'Ave Maria '.repeat(1999)}Amen, amen`;
  await write(page, '');
  await paste(page, 'text/plain', text);
  await paste(page, 'text/plain', text.repeat(10));
  await expect(page.getByRole('alert')).toContainText('An entry holds 200,000 characters');
  await press(page, 'Back');
  await press(page, /Ave Maria/);
  expect(await editor(page).textContent()).toBe(text);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 100_000);
  await expect
    .poll(() => editor(page).evaluate((element) => element.getBoundingClientRect().bottom))
    .toBeLessThan(page.viewportSize().height);
});

test('a pasted page keeps its words, and nothing in it is fetched', async ({ page }) => {
  const requests = [];
  await write(page, '');
  page.on('request', (request) => requests.push(request.url()));
  await paste(page, 'text/html', '<img src="/pasted.png">');
  await paste(
    page,
    'text/html',
    '<h1>Lent</h1><p><img src="/pasted.png"><a href="/pasted"><b>Read</b> more</a></p>',
  );
  await expect.poll(() => bodies(page)).toEqual(['<p>Lent</p><p><strong>Read</strong> more</p>']);
  expect(requests.filter((url) => url.includes('pasted'))).toEqual([]);
});

test('a failed write is shown, keeps the text and is tried again', async ({
  page,
  browserErrors,
}) => {
  await write(page, '');
  await query(page, 'PRAGMA query_only = ON');
  await page.keyboard.type('Do not lose this');
  await expect(page.getByRole('alert')).toContainText('Not saved yet');
  await press(page, 'Back');
  await press(page, 'Keep writing');
  await expect(editor(page)).toHaveText('Do not lose this');

  await query(page, 'PRAGMA query_only = OFF');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await bodies(page)).toEqual(['<p>Do not lose this</p>']);
  expectSqliteWarning(browserErrors, 'SQLITE_READONLY');
});

test('a verse is filled in from a link, checked when typed, and opens the reader', async ({
  page,
}) => {
  skipWithoutTexts();
  await page.goto('/journal/new?ref=jn 3:16');
  await expect(page.getByText(/For God so loved the world/)).toBeVisible();
  await press(page, 'Verse: John 3:16');
  await page.getByRole('textbox', { name: 'Reference' }).fill('John 99:1');
  await press(page, 'Use this verse');
  await expect(page.getByRole('alert')).toHaveText('John 99:1 is not in this Bible.');
  await page.getByRole('textbox', { name: 'Reference' }).fill('jonah 2:3');
  await press(page, 'Use this verse');
  await editor(page).fill('Out of the depths');
  await press(page, /I cried out of my affliction/);
  await expect
    .poll(() => query(page, 'SELECT verseRef FROM journalEntry'))
    .toEqual([{ verseRef: 'Jonah 2:3' }]);
  await expect(page).toHaveURL(/\/bible\/jonah\/2\?verse=/);
});

test('after the subscription lapses an entry can be edited, and a new one meets the Paywall', async ({
  page,
}) => {
  await write(page, 'Mine');
  await press(page, 'Back');
  await expect(page).toHaveURL('/journal');
  await moveClock(page, '2028-02-01T09:00:00-05:00');
  await press(page, /Mine/);
  await editor(page).fill('Still mine');
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /Still mine/ })).toBeVisible();
  await press(page, 'New entry');
  await expect(page).toHaveURL(/\/paywall/);
  await subscribe(page);
  await expect(editor(page)).toBeFocused();
});
