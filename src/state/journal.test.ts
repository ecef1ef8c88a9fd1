import * as fc from 'fast-check';

import { startTestApp } from '../../test/app';
import { readJournalPage } from '../data/journal/pages';
import { LONGEST_BODY_HTML } from '../domain/journal/journal-entry';
import { journalApi } from './journal';

const { endpoints } = journalApi;

async function start(options?) {
  const app = await startTestApp(options);
  const search = async (typed) => (await app.call(endpoints.journal, typed)).pages[0].entries;
  return {
    ...app,
    search,
    found: async (typed) => (await search(typed)).map(({ id }) => id),
    save: (id, bodyHtml, fields = {}) =>
      app.call(endpoints.saveJournalEntry, { id, bodyHtml, verseRef: null, mood: null, ...fields }),
  };
}

test('an edited entry keeps its day and its place, and is stored sanitised', async () => {
  const first = await start();
  await first.save('older', '<p>One</p>');
  const app = await start({ sqlite: first.sqlite, at: '2027-01-20T09:00-05:00' });
  await app.save('newer', '<p>Two</p>');
  await app.save('older', '<p class="a">Three<img src="/a.png"></p>');
  expect(await app.call(endpoints.journalEntry, 'older')).toMatchObject({
    day: '2027-01-14',
    bodyHtml: '<p>Three</p>',
  });
  expect(await app.found('')).toEqual(['newer', 'older']);
  expect(await app.found('one')).toEqual([]);
});

test('deleting an entry deletes its searchable copy', async () => {
  const app = await start();
  await app.save('a', '<p>Private</p>');
  await app.call(endpoints.deleteJournalEntry, 'a');
  expect(app.sqlite.prepare('SELECT * FROM journalText').all()).toHaveLength(0);
});

test('a body past the limit is refused, and the stored one kept', async () => {
  const app = await start();
  await app.save('a', '<p>Kept</p>');
  await expect(app.save('a', 'a'.repeat(LONGEST_BODY_HTML + 1))).rejects.toMatchObject({
    refused: true,
  });
  expect(await app.found('kept')).toEqual(['a']);
});

test('the pages hold every entry once, even entries of one instant', async () => {
  const app = await start();
  const ids = Array.from({ length: 61 }, (_, index) => `entry-${199 - index}`);
  for (const id of ids) await app.save(id, '<p>Amen</p>');
  const listed = [];
  let from = null;
  do {
    const page = await readJournalPage(app.user, 'amen', from);
    listed.push(...page.entries.map(({ id }) => id));
    from = page.next;
  } while (from);
  expect(listed).toEqual(ids);
});

describe('search', () => {
  test.each([
    ['therese', ['rose']],
    ['St. THÉRÈSE', ['rose']],
    ["Lord's", ['mercy']],
    ['mercy lord', ['mercy']],
    ['“Lord, have mercy”', ['mercy']],
    ['"mercy lord"', []],
    ['John 3:16', ['rose']],
    ['grateful', ['rose']],
    ['✝', ['mercy']],
    ['strong', []],
    ['%', []],
  ])('%s finds %j', async (typed, ids) => {
    const app = await start();
    await app.save('rose', '<p>St. Thé<strong>rèse</strong></p>', {
      verseRef: 'John 3:16',
      mood: 'grateful',
    });
    await app.save('mercy', '<p>The Lord’s day. Lord, have mercy ✝</p>');
    expect(await app.found(typed)).toEqual(ids);
  });

  test('shows the words around a match deep in an entry', async () => {
    const app = await start();
    await app.save('a', `<p>${'Ælred '.repeat(500)}and at last a Lantern in the dark</p>`);
    expect((await app.search('lantern'))[0].excerpt).toBe(
      '…Ælred Ælred and at last a Lantern in the dark',
    );
  });

  test('finds an entry by its own text, whatever that is', async () => {
    const app = await start();
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: fc.constantFrom(...`aÉß 1"“”'%_*\\.✝`) }),
        async (text) => {
          await app.save('a', `<p>${text}</p>`);
          expect(await app.found(text)).toEqual(['a']);
        },
      ),
    );
  });
});
