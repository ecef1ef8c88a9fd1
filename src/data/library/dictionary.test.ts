import { openTestContent } from '../../../test/content';
import { addDays } from '../../domain/day';
import { placeOfDay } from '../../domain/library/dictionary';
import { listTerms, readTerm, readTermOfDay } from './dictionary';
import { findTerms } from './find';

const content = openTestContent();
const titles = async (typed) =>
  (await findTerms(content, typed))?.entries.map(({ title }) => title);

test('every headword finds itself first', async () => {
  const misses = [];
  for (const { title } of (await listTerms(content)).flatMap(({ entries }) => entries)) {
    if ((await titles(title))[0] !== title) misses.push(title);
  }
  expect(misses).toEqual([]);
}, 120_000);

test('the start of a word is enough', async () => {
  expect((await titles('transub'))[0]).toBe('Transubstantiation');
  expect(await titles(' CHAS')).toContain('Chasuble');
});

test('punctuation is never an error', async () => {
  expect(await titles("Lord's")).toEqual(await titles('Lord’s'));
  expect((await titles('OR'))[0]).toMatch(/^Or/);
  expect(await titles('"')).toBeUndefined();
});

test('each letter has one section, in order', async () => {
  const headings = (await listTerms(content)).map(({ heading }) => heading);
  expect(headings).toEqual([...new Set(headings)].sort());
  expect(headings.length).toBeGreaterThan(23);
});

test('a term comes with the terms to which it links', async () => {
  const { seeAlso } = await readTerm(content, 'alb');
  expect(seeAlso.map(({ title }) => title)).toContain('Cincture');
  expect(await readTerm(content, 'no-such-term')).toBeNull();
});

test('every term has its day before any comes again', async () => {
  const places = Array.from({ length: 2700 }, (_, n) => placeOfDay(addDays('2027-01-01', n), 2700));
  expect([new Set(places).size, Math.min(...places), Math.max(...places)]).toEqual([2700, 1, 2700]);
  expect(await readTermOfDay(content, '1999-01-01')).toHaveProperty('definition');
});
