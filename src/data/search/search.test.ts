import * as fc from 'fast-check';

import { describeWithTexts, openTestContent } from '../../../test/content';
import { FAMILIAR_PASSAGES } from '../../domain/search/familiar-passages';
import { highlight, snippet } from '../../domain/search/highlight';
import { readPassage } from '../scripture/passage';
import { PAGE_SIZE, search } from './search';

const content = openTestContent();
const ask = (typed, more = {}, page = 0) =>
  search(content, { typed, group: 'all', part: 'all', ...more }, page);

async function verses(typed, part = 'all', page = 0) {
  const { groups } = await ask(typed, { group: 'bible', part }, page);
  return groups.find(({ group }) => group === 'bible') ?? { total: 0, hits: [], wanted: [] };
}
const titles = async (typed, part?) => (await verses(typed, part)).hits.map(({ title }) => title);

test.each([
  'St. Therese',
  "Lord's",
  'Lord’s',
  '"',
  "'",
  'OR',
  'NOT god',
  'a*',
  'text:',
  '(',
  '\0',
  '',
  'word '.repeat(5000),
])('punctuation and keywords cause no error (%#)', async (typed) => {
  await expect(ask(typed)).resolves.toHaveProperty('groups');
});

test('no input causes an error', async () => {
  const pieces = fc.constantFrom(
    ...'"“’\'*():^-+{}. 1²',
    ' ',
    'OR',
    'NEAR',
    'st',
    'noah',
    'holy spirit',
    'john',
    'constructor',
  );
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: pieces }),
  );
  await fc.assert(
    fc.asyncProperty(typed, async (text) => {
      await expect(ask(text)).resolves.toHaveProperty('groups');
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['lost things', 'Saint Anthony of Padua'],
  ['cancer', 'Saint Peregrine Laziosi'],
  ['Padre Pio', 'Saint Pius of Pietrelcina'],
  ['Oscar Romero', 'Saint Oscar Romero'],
  ['St. Therese', 'Saint Thérèse of Lisieux'],
  ['Anthony', 'Saint Anthony of Padua'],
  ['prayer before meals', 'Grace before Meals'],
  ['confession', 'Sacrament of Penance'],
  ['grace', 'Grace'],
  ['holy spirit', 'Holy Spirit'],
  ['rosary', 'Rosary'],
  ['miter', 'Mitre'],
  ['canonization', 'Canonisation'],
])('%s finds %s before all else', async (typed, title) => {
  expect((await ask(typed)).groups[0].hits[0].title).toBe(title);
});

test.each([
  ['travelers', 'travellers'],
  ['laborers', 'labourers'],
  ['sepulcher', 'sepulchre'],
  ['baptized', 'baptised'],
])('%s finds all that %s does', async (american, british) => {
  const found = (await ask(american)).groups;
  const expected = (await ask(british)).groups;
  expect(expected).not.toEqual([]);
  for (const { group, total } of expected) {
    expect(found.find((each) => each.group === group)?.total).toBeGreaterThanOrEqual(total);
  }
});

test.each([
  ['The Holy Rosary', 'rosary'],
  ['confession', 'mercy'],
  ['parts of the Mass', 'mass'],
])('%s leads to its guide', async (typed, slug) => {
  expect((await ask(typed)).jump).toMatchObject({ kind: 'guide', slug });
});

describeWithTexts('searching the Bible', () => {
  test('the phrase comes first, then the exact words, then other forms', async () => {
    expect((await titles('bread of life')).slice(0, 2)).toEqual(['John 6:48', 'John 6:35']);
    expect((await verses('Eve')).hits.slice(0, 5).every(({ text }) => /\bEve\b/.test(text))).toBe(
      true,
    );
    expect(await titles('love enemy')).toContain('Luke 6:27');
    expect(await titles('good sheph')).toContain('John 10:11');
  });

  test('quotation marks ask for the phrase alone', async () => {
    expect(await titles('“Jesus wept”')).toEqual(['John 11:35']);
    expect((await titles('Jesus wept')).length).toBeGreaterThan(1);
  });

  test('either apostrophe finds the same verses', async () => {
    expect(await titles('Lord’s day')).toContain('Revelation 1:10');
    expect(await titles("Lord's day")).toEqual(await titles('Lord’s day'));
  });

  test('each of over 200 modern names finds and marks the Douay’s', async () => {
    const names = await content.selectFrom('bibleNames').select('modern').distinct().execute();
    expect(names.length).toBeGreaterThan(200);
    for (const { modern } of names) {
      const { hits, wanted } = await verses(`"${modern}"`);
      const runs = highlight(snippet(hits[0].text, wanted, 140), wanted);
      expect([modern, runs.some(({ marked }) => marked)]).toEqual([modern, true]);
    }
    expect(await titles('"spirit of Elijah"')).toEqual(['2 Kings 2:15']);
    expect(await titles('Noah ark')).toContain('Hebrews 11:7');
  });

  test('a part of the Bible narrows verses and notes', async () => {
    const [whole, older, newer] = await Promise.all(
      ['all', 'old-testament', 'new-testament'].map((part) => verses('shepherd', part)),
    );
    expect(older.total + newer.total).toBe(whole.total);
    const hits = (await ask('shepherd', { part: 'psalms' })).groups
      .flatMap((group) => group.hits)
      .filter(({ kind }) => kind === 'commentary');
    expect(hits.map(({ title }) => /on Psalm /.test(title))).toEqual([true, true, true]);
  });

  test('pages give each match once, across the tiers', async () => {
    const { total } = await verses('great king');
    const ids = [];
    for (let page = 0; page * PAGE_SIZE < total; page++) {
      ids.push(...(await verses('great king', 'all', page)).hits.map(({ id }) => id));
    }
    expect(total).toBeGreaterThan(3 * PAGE_SIZE);
    expect([ids.length, new Set(ids).size]).toEqual([total, total]);
  });

  test.each([
    ['jn 3:16', 'John 3:16'],
    ['The Lord is my shepherd', 'Psalm 23'],
    ['apocalypse', 'Revelation'],
    ['John 99:1', undefined],
    ['is', undefined],
  ])('%s leads to %s', async (typed, title) => {
    expect((await ask(typed)).jump?.title).toBe(title);
  });

  test('every familiar passage exists', async () => {
    for (const citation of Object.keys(FAMILIAR_PASSAGES)) {
      expect((await readPassage(content, citation)).unavailable).toEqual([]);
    }
  });
});
