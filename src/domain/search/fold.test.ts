import * as fc from 'fast-check';

import { foldText } from './fold';

test.each([
  ['Thérèse', 'therese'],
  ['The\u0301re\u0300se', 'therese'],
  ['Ælred', 'aelred'],
  ['Stanisław', 'stanislaw'],
  ['Sacré-Cœur', 'sacre-coeur'],
  ['Þorlákur, Øystein, Đạt, Guðmundur, Meißen', 'thorlakur, oystein, dat, gudmundur, meissen'],
  ['sǽcula', 'saecula'],
  ['Lord’s', "lord's"],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('folded text folds to itself', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
  );
});
