import * as fc from 'fast-check';

import { openTestContent } from '../../../test/content';
import { findDevotions } from './catalogue';

const content = openTestContent();
const find = async (typed) =>
  (await findDevotions(content, typed)).entries.map(({ kind, id }) => `${kind} ${id}`);

test.each([
  ['czestochowa', 'novena our-lady-of-czestochowa'],
  ['St. Therese', 'novena saint-therese'],
  ['Pentecost novena', 'novena holy-spirit'],
  ['corpus christi', 'novena blessed-sacrament'],
  ['Fátima', 'novena our-lady-of-fatima'],
  ['St. Joseph’s novena', 'novena saint-joseph'],
  ['a prayer for the sick', 'novena for-the-sick'],
  ['michael chaplet', 'chaplet saint-michael'],
])('"%s" finds the %s first', async (typed, first) => {
  expect((await find(typed))[0]).toBe(first);
});

test('every novena and chaplet is found by its title, and every novena by each need', async () => {
  const { entries } = await findDevotions(content, '');
  expect(entries.filter(({ kind }) => kind === 'chaplet')).toHaveLength(7);
  const missed = [];
  for (const { kind, id, title, detail } of entries) {
    for (const typed of [title, ...(kind === 'novena' ? detail.split(', ') : [])]) {
      if (!(await find(typed)).includes(`${kind} ${id}`)) missed.push(`${id}: ${typed}`);
    }
  }
  expect(missed).toEqual([]);
}, 60_000);

test('no punctuation is an error, and the prayer book stays out', async () => {
  const piece = fc.constantFrom(...`"'’*():^-.%_\\ `, 'OR', 'NEAR', 'mary', 's');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: piece }), async (typed) => {
      expect((await find(typed)).filter((hit) => !/^(novena|chaplet) /.test(hit))).toEqual([]);
    }),
  );
});
