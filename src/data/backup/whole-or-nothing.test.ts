import { buildSync } from 'esbuild';
import * as fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setTimeout as sleep } from 'node:timers/promises';

import { dump, fillEveryTable, NOW, openTestUser } from '../../../test/every-table';
import { Refusal } from '../../domain/refusal';
import { nodeDriver } from '../../platform/sql/node-driver';
import { eraseRecords } from '../erase';
import { connect } from '../kysely';
import { bringBackReplaced, importBackup, makeBackupFile, readBackupFile } from './backup';

const NEW_FILE = 'test/fixtures/version-1.backup';
const NEW_BYTES = readFileSync(NEW_FILE);
const SEED = 2027;

const read = (bytes) => readBackupFile(new Blob([bytes]));
const importNew = async (user) => importBackup(user, await read(NEW_BYTES), NOW);

async function withOldData() {
  const database = await openTestUser();
  await fillEveryTable(database.user, { days: 12, habits: 5 });
  return database;
}

async function withNewData() {
  const database = await withOldData();
  await importNew(database.user);
  return database;
}

const place = fc.noBias(fc.nat(NEW_BYTES.length - 1));
const splice = (at, length, insert = []) =>
  Buffer.concat([NEW_BYTES.subarray(0, at), Buffer.from(insert), NEW_BYTES.subarray(at + length)]);

function changeRow(at, change) {
  const backup = JSON.parse(NEW_BYTES);
  const lists = Object.values(backup.tables);
  const rows = lists[at % lists.length];
  const rest = Math.floor(at / lists.length);
  const columns = Object.keys(rows[0]);
  change(rows, rest % rows.length, columns[rest % columns.length]);
  return JSON.stringify(backup);
}

const corruption = fc.oneof(
  place.map((at) => NEW_BYTES.subarray(0, at)),
  fc.tuple(place, fc.nat(7)).map(([at, bit]) => splice(at, 1, [NEW_BYTES[at] ^ (1 << bit)])),
  fc.tuple(place, fc.nat(600), fc.uint8Array()).map((damage) => splice(...damage)),
  place.map((at) => changeRow(at, (rows, index) => rows.splice(index, 1))),
  place.map((at) => changeRow(at, (rows, index) => rows.push(rows[index]))),
  place.map((at) => changeRow(at, (rows, index) => rows.push({ ...rows[index], id: 'twin' }))),
  fc
    .tuple(place, fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer(), fc.constant(undefined)))
    .map(([at, value]) => changeRow(at, (rows, index, column) => (rows[index][column] = value))),
);

test('each of 1,000 corruptions is refused, harmless, or pointed out and imported whole', async () => {
  const { sqlite, user } = await withNewData();
  const intact = dump(sqlite);
  let refused = 0;
  await fc.assert(
    fc.asyncProperty(corruption, async (bytes) => {
      const backup = await read(bytes).catch((error) => void expect(error).toBeInstanceOf(Refusal));
      if (!backup) return void (refused += 1);
      await importBackup(user, backup, NOW);
      const stored = dump(sqlite);
      if (!backup.altered) expect(stored).toEqual(intact);
      for (const [table, rows] of Object.entries(backup.tables)) {
        if (table !== 'setting') expect(stored[table]).toHaveLength(rows.length);
      }
    }),
    { numRuns: 1000, seed: SEED, endOnFailure: true },
  );
  expect(refused).toBeGreaterThan(600);
  expect(refused).toBeLessThan(950);
}, 300_000);

test.each([
  ['an import', withOldData, importNew],
  ['bringing data back', withNewData, (user) => bringBackReplaced(user, NOW)],
  ['an erase', withNewData, eraseRecords],
])('a failure at any step of %s changes nothing', async (_, open, work) => {
  const { sqlite } = await open();
  const before = dump(sqlite, []);
  const real = nodeDriver(sqlite);
  let stepsLeft;
  const user = connect({
    query: (...request) =>
      stepsLeft-- === 0 ? Promise.reject(new Error('I/O error')) : real.query(...request),
  });

  let step = 0;
  for (; ; step += 1) {
    stepsLeft = step;
    const error = await work(user).catch((thrown) => thrown);
    if (!error) break;
    expect(error.message).toBe('I/O error');
    expect(dump(sqlite, [])).toEqual(before);
  }
  expect(step).toBeGreaterThan(25);
  expect(dump(sqlite, [])).not.toEqual(before);
});

test('an import that fills the disk says so and changes nothing', async () => {
  const { sqlite, user } = await withOldData();
  const before = dump(sqlite, []);
  sqlite.exec('PRAGMA max_page_count = 1');
  await expect(importNew(user)).rejects.toThrow('disk is full');
  expect(dump(sqlite, [])).toEqual(before);
});

test('100 kills of an importing process each leave the old data or the new, whole', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'kills-'));
  const [script, path, oldFile] = ['child.cjs', 'user.db', 'old.json'].map((name) =>
    join(folder, name),
  );
  buildSync({
    entryPoints: [require.resolve('../../../test/import-forever')],
    bundle: true,
    platform: 'node',
    outfile: script,
  });

  const first = await openTestUser(path);
  await fillEveryTable(first.user, { days: 12, habits: 5 });
  writeFileSync(oldFile, (await makeBackupFile(first.user, NOW)).contents);
  const oldData = dump(first.sqlite);
  await importNew(first.user);
  const newData = dump(first.sqlite);
  first.sqlite.close();

  let killedWhileWriting = 0;
  let keptIsOld = true;
  for (const delay of await fc.sample(fc.noBias(fc.nat(150)), { numRuns: 100, seed: SEED })) {
    const files = keptIsOld ? [oldFile, NEW_FILE] : [NEW_FILE, oldFile];
    const child = spawn(process.execPath, [script, path, ...files]);
    const exit = once(child, 'exit');
    await Promise.race([once(child.stdout, 'data'), exit]);
    await sleep(delay);
    child.kill('SIGKILL');
    expect(await exit).toEqual([null, 'SIGKILL']);

    if (statSync(`${path}-journal`, { throwIfNoEntry: false })?.size) killedWhileWriting += 1;
    const sqlite = new DatabaseSync(path);
    expect(sqlite.prepare('PRAGMA integrity_check').get().integrity_check).toBe('ok');
    const kept = JSON.parse(sqlite.prepare('SELECT backup FROM replacedData').get().backup);
    keptIsOld = kept.tables.habit.length === oldData.habit.length;
    expect(dump(sqlite)).toEqual(keptIsOld ? newData : oldData);
    sqlite.close();
  }
  expect(killedWhileWriting).toBeGreaterThan(0);
  rmSync(folder, { recursive: true });
}, 600_000);
