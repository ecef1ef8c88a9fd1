import { nameOptions } from './reading-options';

test.each([
  ['Mark 14:1—15:47', 'Mark 15:1-39'],
  ['Genesis 22:1-18', 'Genesis 22:1-2, 9a, 10-13, 15-18'],
])('%s has the shorter form %s', (...citations) => {
  expect(nameOptions(citations)).toEqual(['Longer form', 'Shorter form']);
});

test('an alternative goes by its citation, however short', () => {
  const citations = ['John 11:19-27', 'Luke 10:38-42'];
  expect(nameOptions(citations)).toEqual(citations);
});

test('among alternatives, a shorter form keeps its citation', () => {
  expect(nameOptions(['Ephesians 1:17-23', 'Ephesians 4:1-13', 'Ephesians 4:1-7, 11-13'])).toEqual([
    'Ephesians 1:17-23',
    'Ephesians 4:1-13',
    'Ephesians 4:1-7, 11-13 (shorter form)',
  ]);
});
