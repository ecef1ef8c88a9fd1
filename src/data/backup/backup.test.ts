import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describeWithTexts, openTestContent } from '../../../test/content';
import { dump, NOT_EXPORTED, NOW, openTestUser, tableNames } from '../../../test/every-table';
import { columnsOf, TABLE_NAMES } from '../../domain/backup/rows';
import { importBackup, readBackupFile } from './backup';

const VERSION_1 = readFileSync('test/fixtures/version-1.backup', 'utf8');

test('every table is exported with all its columns, or is excluded by name', async () => {
  const { sqlite } = await openTestUser();
  expect([...TABLE_NAMES, ...Object.keys(NOT_EXPORTED)].sort()).toEqual(tableNames(sqlite).sort());
  for (const table of TABLE_NAMES) {
    const columns = sqlite.prepare('SELECT name FROM pragma_table_info(?)').all(table);
    expect(columnsOf(table).sort()).toEqual(Array.from(columns, ({ name }) => name).sort());
  }
});

test('a version 1 database and its backup still give the same records', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'version-1-'));
  copyFileSync('test/fixtures/version-1.sqlite', join(folder, 'user.db'));
  const migrated = await openTestUser(join(folder, 'user.db'));
  const imported = await openTestUser();
  await importBackup(imported.user, await readBackupFile(new Blob([VERSION_1])), NOW);

  expect(dump(migrated.sqlite).journalEntry).toHaveLength(26);
  expect(dump(imported.sqlite)).toEqual(dump(migrated.sqlite));
  migrated.sqlite.close();
  rmSync(folder, { recursive: true });
});

describeWithTexts('after an update of the content', () => {
  test('the verses that version 1 points at are still the same verses', async () => {
    const { readingPlace, verseMark } = JSON.parse(VERSION_1).tables;
    const verses = await openTestContent()
      .selectFrom('verse')
      .select('text')
      .where('key', 'in', [verseMark[0].verseKey, readingPlace[0].verseKey])
      .orderBy('key')
      .execute();
    expect(verses.map(({ text }) => text)).toEqual([
      expect.stringContaining('In the beginning God created'),
      expect.stringContaining('The first commandment of all'),
    ]);
  });
});

test('a file over 100 MB is refused before it is read', async () => {
  const file = { size: 100_000_001, arrayBuffer: jest.fn() };
  await expect(readBackupFile(file)).rejects.toThrow('larger than 100 MB');
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});

test('script in a journal entry never reaches the database', async () => {
  const { sqlite, user } = await openTestUser();
  const text = VERSION_1.replace(
    'Deo gratias',
    '<img src=x onerror=go()>Amen<script>go()</script>',
  );
  await importBackup(user, await readBackupFile(new Blob([text])), NOW);
  const { bodyHtml } = sqlite.prepare("SELECT bodyHtml FROM journalEntry WHERE id = 'way'").get();
  expect(bodyHtml).toMatch(/<li><p><strong>Amen<\/strong><\/p><\/li>/);
});
