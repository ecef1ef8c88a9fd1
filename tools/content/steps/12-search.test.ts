import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { connect } from '../../../src/data/kysely';
import { searchEntries } from '../../../src/data/search/entries';
import { parseQuery } from '../../../src/domain/search/query';
import { nodeDriver } from '../../../src/platform/sql/node-driver';
import { contentFolder, filler, saint, term } from '../../../test/authored';
import { checkNamesOccur, readBibleNames } from '../scripture/bible-names';
import { createSearchIndex } from '../search-index';
import { writeDatabase } from '../write-database';
import { step as saints } from './30-saints';
import { step as dictionary } from './31-dictionary';
import { step as novenas } from './40-novenas';

let content;

beforeAll(async () => {
  const contentDir = contentFolder({
    'saints/a.yaml': [
      saint('therese', { name: 'Thérèse of Lisieux', title: 'Saint' }),
      saint('mark', { name: 'Mark', aliases: ['John Mark'] }),
      saint('bosco', { name: 'John Bosco' }),
      saint('aelred', { name: 'Ælred' }),
      saint('stanislaw', { name: 'Stanisław Kostka' }),
      saint('anthony', { name: 'Anthony', patronage: ['lost things'] }),
    ],
    'dictionary/a.yaml': [
      term('actual', { term: 'Actual grace' }),
      term('merit', { term: 'Merit', definition: `Grace upon grace. ${filler('merit', 25)}` }),
      term('gift', { term: 'Grace' }),
    ],
  });
  const file = path.join(contentDir, 'content.db');
  await writeDatabase(file, [saints, dictionary, novenas], {
    textsDir: null,
    contentDir,
    report() {},
  });
  content = connect(nodeDriver(new DatabaseSync(file, { readOnly: true })));
});

test.each([
  ['saints', 'St. Therese', ['Saint Thérèse of Lisieux']],
  ['saints', 'saint THÉRÈSE of lis', ['Saint Thérèse of Lisieux']],
  ['saints', 'john', ['John Bosco', 'Mark']],
  ['saints', 'ae', ['Ælred']],
  ['saints', 'stanislaw', ['Stanisław Kostka']],
  ['saints', 'patron saint of lost things', ['Anthony']],
  ['dictionary', 'grace', ['Grace', 'Actual grace', 'Merit']],
])('among the %s, "%s" finds %j', async (group, typed, titles) => {
  const { wanted } = parseQuery(typed, []);
  const { hits } = await searchEntries(content, group, wanted, { offset: 0, limit: 9 });
  expect(hits.map(({ title }) => title)).toEqual(titles);
});

test('the table of names is refused for a repeat, a bad line or a spelling that never occurs', () => {
  const read = (lines) =>
    readBibleNames(
      path.join(contentFolder({ 'names.tsv': `modern\tdouay\n${lines}` }), 'names.tsv'),
    );
  expect(() => read('Noah\tNoe\nnoah\tNoe')).toThrow(':3: noah is listed twice');
  expect(() => read('Noah Noe')).toThrow(':2: expected a name');

  const sqlite = new DatabaseSync(':memory:');
  createSearchIndex(sqlite, 'verseSearch', [{ position: 1 }], {
    text: () => 'But Noe found grace',
  });
  expect(() => checkNamesOccur(sqlite, read('Noah\tNoe, Noa\r\n'))).toThrow('never has Noa.');
});
