import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { startTestApp } from '../../test/app';
import { dump, fillEveryTable } from '../../test/every-table';
import { fakeFiles } from '../../test/fake-files';
import { readStreak } from '../data/activity';
import { setTick } from '../data/habits/checks';
import {
  backupApi,
  chooseBackup,
  eraseAllData,
  exportBackup,
  restoreBackup,
  stampNow,
  undoImport,
} from './backup';
import { habitsApi } from './habits';
import { settingsApi } from './settings';
import { subscribe } from './subscription';

async function start(options = {}) {
  const files = fakeFiles();
  const app = await startTestApp({ ...options, services: { files } });
  const { dispatch, getState } = app.store;
  function choose(text) {
    files.chosen = new Blob([text]);
    return dispatch(chooseBackup());
  }
  return {
    ...app,
    dispatch,
    choose,
    session: () => getState().session,
    set: (changes) => app.call(settingsApi.endpoints.changeSettings, changes),
    tick: (habitId, now = dispatch(stampNow())) =>
      setTick(app.user, { habitId, day: now.day, done: true }, now),
    exportText: () => dispatch(exportBackup()).then(() => files.saved.at(-1).contents),
    importText: async (text) => dispatch(restoreBackup((await choose(text)).backup)),
  };
}

const saveExamination = ({ sqlite }) =>
  sqlite.exec("INSERT INTO savedExamination VALUES ('told-a-lie')");

test('15 habits over 5 years, and rows in every table, survive export, erase and import', async () => {
  const app = await start();
  await fillEveryTable(app.user, { days: 5 * 365, habits: 15 });
  const before = dump(app.sqlite);
  expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);

  const text = await app.exportText();
  await app.dispatch(eraseAllData());
  expect(Object.values(dump(app.sqlite)).flat()).toEqual([]);
  expect(app.session().settings.onboarded).toBe(false);

  expect((await app.choose(text)).altered).toBe(false);
  await app.importText(text);
  expect(dump(app.sqlite)).toEqual(before);
  expect(app.session().settings).toMatchObject({ onboarded: true, dayEndsAt: 2 });
  expect(await app.call(backupApi.endpoints.replacedDay)).toBeNull();
});

test('choosing a file changes nothing, whether it is good or cut short', async () => {
  const app = await start();
  await app.addHabit('Rosary');
  const text = await app.exportText();
  await app.addHabit('Angelus');
  const before = dump(app.sqlite, []);

  const { incoming, present } = await app.choose(text);
  expect([present[0], incoming[0]]).toEqual([
    { label: 'Habits', count: 2 },
    { label: 'Habits', count: 1 },
  ]);
  await expect(app.choose(text.slice(0, -40))).rejects.toThrow('cut short');
  expect(dump(app.sqlite, [])).toEqual(before);
});

test('a backup made after flying west imports, with its future rows', async () => {
  const app = await start({ at: '2027-02-01T09:00+09:00' });
  await app.addHabit('Rosary');
  await app.tick('Rosary');
  app.clock.moveTo('2027-02-02T01:00+09:00');
  await app.tick('Rosary');
  await app.addHabit('Angelus');
  app.clock.moveTo('2027-02-01T14:00-10:00');
  await app.call(habitsApi.endpoints.setArchived, { id: 'Angelus', archived: true });

  const other = await start({ at: '2027-02-01T15:00-10:00' });
  await other.importText(await app.exportText());
  expect(dump(other.sqlite).habitCheck.map((row) => JSON.parse(row).day)).toEqual([
    '2027-02-01',
    '2027-02-02',
  ]);
  expect(await readStreak(other.user, '2027-02-01')).toBe(1);
});

test('the subscription, the examination and the app lock stay with their device', async () => {
  const app = await start();
  await app.dispatch(subscribe());
  await app.set({ appLock: true, theme: 'dark' });
  saveExamination(app);
  const text = await app.exportText();
  expect(text).not.toMatch(/entitlement|expiresAt|Examination|told-a-lie|appLock/);

  const other = await start();
  await other.importText(
    text.replace('"setting":[', '"setting":[{"key":"appLock","value":"true"},'),
  );
  expect(other.session()).toMatchObject({
    settings: { appLock: false, theme: 'dark' },
    entitlement: { active: false },
  });

  await app.addHabit('Rosary');
  await app.importText(await other.exportText());
  expect(app.session()).toMatchObject({
    settings: { appLock: true },
    entitlement: { active: true },
  });
  const { savedExamination, replacedData } = dump(app.sqlite, []);
  expect(savedExamination).toHaveLength(1);
  expect(replacedData[0]).not.toContain('told-a-lie');
});

test('replaced data comes back, and what it displaces is not lost either', async () => {
  const app = await start();
  const emptyBackup = await app.exportText();
  await fillEveryTable(app.user);
  const original = dump(app.sqlite);
  await app.importText(emptyBackup);
  await app.addHabit('Made after the import');
  const later = dump(app.sqlite);

  await app.dispatch(undoImport());
  expect(dump(app.sqlite)).toEqual(original);
  await app.dispatch(undoImport());
  expect(dump(app.sqlite)).toEqual(later);

  await app.call(backupApi.endpoints.discardReplaced);
  await expect(app.dispatch(undoImport())).rejects.toThrow('no replaced data');
});

test('Erase leaves no trace on disk, and keeps the subscription', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'erase-'));
  const sqlite = new DatabaseSync(join(folder, 'user.db'));
  sqlite.exec('PRAGMA journal_mode = TRUNCATE');
  const app = await start({ sqlite });
  await app.dispatch(subscribe());
  await fillEveryTable(app.user);
  await app.importText(await app.exportText());
  saveExamination(app);

  const secrets = [
    'Lit a candle',
    'lit a candle',
    'habit-0',
    'told-a-lie',
    '2027-01-03',
    'exportedAt',
  ];
  function onDisk() {
    const bytes = Buffer.concat(
      readdirSync(folder).map((name) => readFileSync(join(folder, name))),
    );
    return secrets.filter((secret) => bytes.includes(secret));
  }
  expect(onDisk()).toEqual(secrets);
  await app.dispatch(eraseAllData());
  expect(onDisk()).toEqual([]);
  expect(app.session().entitlement.active).toBe(true);
  sqlite.close();
  rmSync(folder, { recursive: true });
});

test('ticks and journal entries after the last export count as unsaved', async () => {
  const app = await start();
  const firstUnsaved = (lastExportDay) =>
    app.call(backupApi.endpoints.firstUnsavedDay, lastExportDay);
  expect(await firstUnsaved(null)).toBeNull();
  await app.addHabit('Rosary');
  await app.tick('Rosary');
  app.sqlite.exec(`INSERT INTO journalEntry VALUES
    ('a', '2027-01-19T23:00:00.000Z', '2027-01-19T23:00:00.000Z', '2027-01-20', NULL, NULL, '')`);
  expect(await firstUnsaved(null)).toBe('2027-01-14');
  expect(await firstUnsaved('2027-01-19')).toBe('2027-01-20');
  expect(await firstUnsaved('2027-01-20')).toBeNull();
});
