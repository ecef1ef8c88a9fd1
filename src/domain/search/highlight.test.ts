import * as fc from 'fast-check';

import { highlight, snippet } from './highlight';
import { parseQuery } from './query';

const wanted = (typed) => parseQuery(typed, [{ modern: 'elijah', douay: 'Elias' }]).wanted;

test.each([
  ['therese', 'Saint Thérèse', 'Saint [Thérèse]'],
  ['aelr', 'Ælred of Rievaulx', '[Ælred] of Rievaulx'],
  ['Elijah', 'Elias came', '[Elias] came'],
  ["lord's day", 'the Lord’s day, a man’s lord', 'the [Lord’s day], a man’s lord'],
  ['bread of life', 'of old, the bread of life', 'of old, the [bread of life]'],
  ['"good man"', 'a man, a good man', 'a man, a [good man]'],
  ['love mercy', 'he loveth mercies', 'he [loveth mercies]'],
])('%s is marked in "%s"', (typed, text, expected) => {
  const runs = highlight(text, wanted(typed));
  expect(runs.map((run) => (run.marked ? `[${run.text}]` : run.text)).join('')).toBe(expected);
});

test('marking never changes the text', async () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', 'Æ', 'é', '\u0301', ' ', '’', '"', '𝔞'),
  });
  await fc.assert(
    fc.property(text, text, (whole, typed) => {
      expect(
        highlight(whole, wanted(typed))
          .map((run) => run.text)
          .join(''),
      ).toBe(whole);
    }),
  );
});

test('a snippet is cut round the place where the words stand together', () => {
  const filler = 'and so on '.repeat(40);
  const cut = snippet(`water ${filler}living water ${filler}living`, wanted('living water'), 120);
  expect(cut).toMatch(/^….* living water .*…$/);
  expect(cut.length).toBeLessThan(135);
});
