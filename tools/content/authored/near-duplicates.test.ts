import * as fc from 'fast-check';

import { nearDuplicates } from './near-duplicates';

const prayerTo = (name) =>
  `Saint ${name}, you left all things to follow Christ and served the poor with a glad heart. Pray that we may do the same.`;

test('a text with only its name changed is a near-duplicate, and another prayer is not', () => {
  const own = 'Saint Monica, you wept for your son for years. Pray that we may never lose heart.';
  const texts = [prayerTo('Clare'), own, prayerTo('Agnes').toUpperCase()];
  expect(nearDuplicates(texts, (text) => text)).toEqual([[texts[0], texts[2]]]);
});

test('the index finds exactly the pairs that comparing every pair would', async () => {
  const words = fc.uniqueArray(fc.constantFrom(...'abcdefg'), { minLength: 1 });
  await fc.assert(
    fc.property(fc.array(words), (lists) => {
      const sets = lists.map((list) => new Set(list));
      const expected = sets.flatMap((a, i) =>
        sets.flatMap((b, j) =>
          i < j && a.intersection(b).size / a.union(b).size >= 0.5 ? [[i, j]] : [],
        ),
      );
      const found = nearDuplicates([...lists.keys()], (index) => lists[index].join(' '), {
        shingleWords: 1,
        threshold: 0.5,
      });
      expect(found.sort()).toEqual(expected.sort());
    }),
  );
});
