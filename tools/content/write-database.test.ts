import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { contentFolder, novena, question, saint, term } from '../../test/authored';
import { connect } from '../../src/data/kysely';
import { nodeDriver } from '../../src/platform/sql/node-driver';
import { list as listTerms } from '../inspect/lists/dictionary';
import { list as listNovenas } from '../inspect/lists/novenas';
import { list as listSaints } from '../inspect/lists/saints';
import { list as listQuestions } from '../inspect/lists/trivia';
import { step as saints } from './steps/30-saints';
import { step as dictionary } from './steps/31-dictionary';
import { step as trivia } from './steps/32-trivia';
import { step as novenas } from './steps/40-novenas';
import { writeDatabase } from './write-database';

const FILES = {
  'saints/a.yaml': [
    saint('thomas', { name: 'Thomas Aquinas', celebrations: ['thomas_aquinas_priest'] }),
    saint('aelred', { name: 'Ælred', title: 'Saint', feast: '01-12', patronage: ['friends'] }),
  ],
  'dictionary/a.yaml': [term('stole', { seeAlso: ['alb'] }), term('alb')],
  'trivia/a.yaml': [...'abcdefghijklmnopqrstuvwxyz'].map((id) => question(id)),
  'novenas/aelred.yaml': novena('aelred', { saint: 'aelred', feast: '01-12' }),
  'novenas/spirit.yaml': novena('spirit', { feast: 'pentecost_sunday' }),
};

async function build(files, file = path.join(contentFolder({}), 'content.db')) {
  const manifest = await writeDatabase(file, [saints, dictionary, trivia, novenas], {
    textsDir: null,
    contentDir: contentFolder(files),
    report: () => {},
  });
  const sqlite = new DatabaseSync(file, { readOnly: true });
  return { file, manifest, sqlite, content: connect(nodeDriver(sqlite)) };
}

test('the same content gives the same bytes', async () => {
  const [first, second] = [await build(FILES), await build(FILES)];
  expect(readFileSync(first.file).equals(readFileSync(second.file))).toBe(true);
  expect(second.manifest).toEqual(first.manifest);
  expect((await build({})).manifest.version).not.toBe(first.manifest.version);
});

test('a failed build leaves the last database, and nothing else', async () => {
  const { file } = await build(FILES);
  const before = readFileSync(file);
  await expect(build({ 'trivia/a.yaml': [{ id: 'a' }] }, file)).rejects.toThrow('is missing');
  expect(readFileSync(file).equals(before)).toBe(true);
  expect(readdirSync(path.dirname(file))).toEqual(['content.db']);
});

test('items come back whole, in alphabetical order', async () => {
  const { content } = await build(FILES);
  expect(await listSaints(content)).toMatchObject([
    { name: 'Ælred', title: 'Saint', feastMonth: 1, feastDay: 12, patronage: 'friends' },
    { id: 'thomas', title: null, celebrations: ['thomas_aquinas_priest'] },
  ]);
  expect(await listTerms(content)).toMatchObject([{ id: 'alb' }, { seeAlso: ['alb'] }]);
  expect(await listNovenas(content)).toMatchObject([
    { saintId: 'aelred', feastMonth: 1, feastDay: 12, steps: novena('aelred').days },
    { feastMonth: null, feastCelebrationId: 'pentecost_sunday' },
  ]);
});

test('the right answer stands in every one of the four places', async () => {
  const questions = await listQuestions((await build(FILES)).content);
  for (const { options, answerIndex, bookId } of questions) {
    expect([options.length, options[answerIndex], bookId]).toEqual([4, 'He wept', 50]);
  }
  expect(new Set(questions.map(({ answerIndex }) => answerIndex)).size).toBe(4);
});

test('a plain prefix finds a name written with a ligature', async () => {
  const { sqlite } = await build(FILES);
  const search = sqlite.prepare(
    'SELECT id FROM saintSearch(?) JOIN saints ON position = saintSearch.rowid',
  );
  expect(search.all('aelr*').map(({ id }) => id)).toEqual(['aelred']);
});
