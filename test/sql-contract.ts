import assert from 'node:assert/strict';

import type { SqlDriver } from '../src/ports/sql';

type Query = SqlDriver['query'];

const createNotes = (query: Query) =>
  query('CREATE TABLE note (id INTEGER PRIMARY KEY, body TEXT NOT NULL UNIQUE)');

/** What the app may assume of any `SqlDriver`. Each case is given an empty database. */
export const sqlContract: Record<string, (driver: SqlDriver) => Promise<void>> = {
  async 'gives no rows for a write or an empty result'({ query }) {
    assert.deepEqual(await createNotes(query), []);
    assert.deepEqual(await query('SELECT * FROM note'), []);
    assert.deepEqual(await query('INSERT INTO note (body) VALUES (?)', ['Ave']), []);
  },

  async 'gives the rows of WITH, PRAGMA and RETURNING'({ query }) {
    await createNotes(query);
    const counting = 'WITH RECURSIVE c(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM c WHERE n < ?)';
    assert.deepEqual(await query(`${counting} SELECT n FROM c`, [2]), [{ n: 1 }, { n: 2 }]);
    await query('PRAGMA user_version = 7');
    assert.deepEqual(await query('PRAGMA user_version'), [{ user_version: 7 }]);
    assert.deepEqual(await query("INSERT INTO note (body) VALUES ('Ave') RETURNING id"), [
      { id: 1 },
    ]);
  },

  async 'obeys a PRAGMA each time that it is sent'({ query }) {
    for (const setting of [1, 0, 1, 0]) {
      await query(`PRAGMA secure_delete = ${setting}`);
      await query(`PRAGMA foreign_keys = ${setting}`);
      assert.deepEqual(await query('PRAGMA foreign_keys'), [{ foreign_keys: setting }]);
      assert.deepEqual(await query('PRAGMA secure_delete'), [{ secure_delete: setting }]);
    }
  },

  async 'searches with FTS5'({ query }) {
    await query("CREATE VIRTUAL TABLE saint USING fts5(name, tokenize = 'porter unicode61')");
    await query('INSERT INTO saint VALUES (?), (?)', ['Thérèse of Lisieux', 'Teresa of Ávila']);
    const hits = await query('SELECT name FROM saint WHERE saint MATCH ? ORDER BY rank', [
      'therese',
    ]);
    assert.deepEqual(hits, [{ name: 'Thérèse of Lisieux' }]);
  },

  async 'gives back nulls, text and numbers as they were stored'({ query }) {
    await query('CREATE TABLE kept (value)');
    const texts = ['', '007', "'); DROP TABLE kept; --", 'Ærø łaska Κύριε 主 🙏', 'a\r\nb'];
    const numbers = [0, -1, 0.1, -2.5e-7, 2 ** 31, Number.MAX_SAFE_INTEGER];
    for (const value of [null, ...texts, 'a\0b', 'Amen. '.repeat(200_000), ...numbers]) {
      assert.deepEqual(await query('INSERT INTO kept VALUES (?) RETURNING *', [value]), [
        { value },
      ]);
    }
  },

  async 'binds whole numbers as integers and others as reals'({ query }) {
    const rows = await query('SELECT ? / 2 AS whole, ? / 2 AS real', [7, 7.5]);
    assert.deepEqual(rows, [{ whole: 3, real: 3.75 }]);
  },

  async 'keeps a commit and forgets a rollback'({ query }) {
    await createNotes(query);
    for (const ending of ['COMMIT', 'ROLLBACK']) {
      await query('BEGIN IMMEDIATE');
      await query('INSERT INTO note (body) VALUES (?)', [ending]);
      await query(ending);
    }
    assert.deepEqual(await query('SELECT body FROM note'), [{ body: 'COMMIT' }]);
  },

  async "rejects with SQLite's reason, and carries on"({ query }) {
    await createNotes(query);
    const add = (body: string) => query('INSERT INTO note (body) VALUES (?) RETURNING id', [body]);
    await add('Ave');
    await assert.rejects(add('Ave'), /UNIQUE constraint failed: note\.body/);
    await assert.rejects(query('SELECT * FROM nowhere'), /no such table: nowhere/);
    await assert.rejects(query('SELEC 1'), /syntax error/);
    assert.deepEqual(await add('Salve'), [{ id: 2 }]);
  },

  async 'sees a new column with a statement that it has run before'({ query }) {
    await query('CREATE TABLE pair AS SELECT 1 AS a');
    await query('SELECT * FROM pair');
    await query('ALTER TABLE pair ADD COLUMN b DEFAULT 2');
    assert.deepEqual(await query('SELECT * FROM pair'), [{ a: 1, b: 2 }]);
  },

  async 'runs hundreds of different statements in the order sent'({ query }) {
    const ids = Array.from({ length: 300 }, (_, index) => index + 1);
    await Promise.all([
      createNotes(query),
      query('BEGIN'),
      ...ids.map((id) => query(`INSERT INTO note (body) VALUES ('${id}')`)),
      query('COMMIT'),
      query('VACUUM'),
    ]);
    assert.deepEqual(await query('SELECT count(*) AS n FROM note WHERE id = body'), [{ n: 300 }]);
  },

  async 'rejects a query once closed'({ query, close }) {
    await close();
    await assert.rejects(query('SELECT 1'), /not open/);
  },
};
