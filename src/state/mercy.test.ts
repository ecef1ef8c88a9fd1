import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import * as fc from 'fast-check';

import { startTestApp } from '../../test/app';
import { makeBackupFile } from '../data/backup/backup';
import { eraseAllData, stampNow } from './backup';
import { reloadUserData } from './boot';
import { examination } from './examination';
import { mercyApi } from './mercy';

const { endpoints } = mercyApi;
const TODAY = '2027-01-14';
const TICKS = ['lied-for-myself', 'missed-sunday-mass'];

let app;
let folder;
let promptIds;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'mercy-'));
  const sqlite = new DatabaseSync(join(folder, 'user.db'));
  sqlite.exec('PRAGMA journal_mode = TRUNCATE');
  app = await startTestApp({ sqlite });
  const categories = await app.call(endpoints.examinationCategories);
  promptIds = categories.flatMap(({ prompts }) => prompts.map(({ id }) => id)).sort();
});

afterEach(() => {
  app.sqlite.close();
  rmSync(folder, { recursive: true });
});

const foundIn = (haystack) => promptIds.filter((id) => haystack.includes(id));
const onDisk = () =>
  foundIn(Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name)))));
const inStore = () =>
  foundIn(
    JSON.stringify(app.store.getState(), (key, value) =>
      key.startsWith('examinationCategories') ? undefined : value,
    ),
  );

const tick = (marked) => app.store.dispatch(examination.actions.changed({ marked }));
const days = (table) =>
  app.sqlite
    .prepare(`SELECT day FROM ${table} ORDER BY day`)
    .all()
    .map(({ day }) => day)
    .join(' ');
const settle = () => Promise.all(app.store.dispatch(mercyApi.util.getRunningQueriesThunk()));

describe('an examination', () => {
  test('that is not saved never reaches the disk, whatever else is written', async () => {
    tick(TICKS);
    await app.addHabit('Confession');
    await app.call(endpoints.saveConfession, { id: 'earlier', day: '2026-12-01' });
    expect(inStore()).toEqual(TICKS);
    expect(onDisk()).toEqual([]);
  });

  test.each([
    ['Clear', () => app.call(endpoints.clearExamination)],
    ['a confession', () => app.call(endpoints.finishConfession, { id: 'a', day: TODAY })],
    ['Erase all data', () => app.store.dispatch(eraseAllData())],
  ])('that was saved is gone from disk and store after %s', async (_, erase) => {
    await app.store.dispatch(endpoints.savedExamination.initiate());
    tick(TICKS);
    await app.call(endpoints.saveExamination, TICKS);
    await settle();
    expect(onDisk()).toEqual(TICKS);

    await erase();
    await settle();
    expect(onDisk()).toEqual([]);
    expect(inStore()).toEqual([]);
  });

  test('leaves on disk only what was last saved, however long the earlier lists', async () => {
    await app.call(endpoints.saveExamination, promptIds);
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(promptIds), async (marked) => {
        await app.call(endpoints.saveExamination, marked);
        expect(onDisk()).toEqual([...marked].sort());
      }),
      { seed: 5, numRuns: 25 },
    );
  });

  test('is in no backup', async () => {
    await app.call(endpoints.saveConfession, { id: 'in-the-backup', day: TODAY });
    await app.call(endpoints.saveExamination, TICKS);
    const { contents } = await makeBackupFile(app.user, app.store.dispatch(stampNow()));
    expect(contents).toContain('in-the-backup');
    expect(foundIn(contents)).toEqual([]);
  });

  test('is dropped from memory when the data is replaced', async () => {
    app.store.dispatch(examination.actions.changed({ marked: TICKS, states: ['married'] }));
    await app.store.dispatch(reloadUserData());
    expect(app.store.getState().examination).toEqual({ marked: null, states: [] });
  });

  test.each(['2027-01-15', '2026-02-30'])('survives a refused confession on %s', async (day) => {
    tick(TICKS);
    await app.call(endpoints.saveExamination, TICKS);
    await expect(app.call(endpoints.finishConfession, { id: 'a', day })).rejects.toMatchObject({
      refused: true,
    });
    expect([days('sacramentEvent'), onDisk(), inStore()]).toEqual(['', TICKS, TICKS]);
  });
});

describe('a confession', () => {
  beforeEach(() => app.addHabit('Confession', { link: 'confession' }));
  const recorded = () => [days('sacramentEvent'), days('habitCheck')];

  test('is recorded once by ten taps, and ticks its habit', async () => {
    await Promise.all(
      [...'0123456789'].map((id) => app.call(endpoints.finishConfession, { id, day: TODAY })),
    );
    expect(recorded()).toEqual([TODAY, TODAY]);
  });

  test('takes its tick along when backdated, and away when removed', async () => {
    await app.call(endpoints.finishConfession, { id: 'a', day: TODAY });
    await app.call(endpoints.saveConfession, { id: 'a', day: '2027-01-09' });
    expect(recorded()).toEqual(['2027-01-09', '2027-01-09']);
    await app.call(endpoints.removeConfession, 'a');
    await app.call(endpoints.removeConfession, 'a');
    expect(recorded()).toEqual(['', '']);
    expect(await app.call(endpoints.lastConfession)).toBeNull();
  });

  test.each([
    ['2027-01-15', 'The date cannot be in the future.'],
    ['1899-12-31', 'The date cannot be before 1900.'],
    [TODAY, 'A confession is already recorded on that day.'],
  ])('cannot be moved to %s', async (day, message) => {
    await app.call(endpoints.saveConfession, { id: 'later', day: TODAY });
    await app.call(endpoints.saveConfession, { id: 'a', day: '2019-04-13' });
    await expect(app.call(endpoints.saveConfession, { id: 'a', day })).rejects.toMatchObject({
      message,
    });
    expect(days('sacramentEvent')).toBe(`2019-04-13 ${TODAY}`);
    expect(await app.call(endpoints.lastConfession)).toEqual({ id: 'later', day: TODAY });
  });

  test('is not confused with a Communion on the same day', async () => {
    app.sqlite.exec(`INSERT INTO sacramentEvent VALUES ('c', 'communion', '${TODAY}', NULL)`);
    await app.call(endpoints.finishConfession, { id: 'a', day: TODAY });
    await app.call(endpoints.removeConfession, 'c');
    expect(await app.call(endpoints.confessions)).toEqual([{ id: 'a', day: TODAY }]);
    expect(days('sacramentEvent')).toBe(`${TODAY} ${TODAY}`);
  });
});
