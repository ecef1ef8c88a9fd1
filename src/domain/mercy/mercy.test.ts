import { openingWords, timeSince } from './confession';
import { keepingOf, toggleState } from './examination';

test.each([
  ['2027-01-15', 'Today'],
  ['2027-01-14', 'Today'],
  ['2027-01-13', 'Yesterday'],
  ['2027-01-01', '13 days ago'],
  ['2026-12-31', '2 weeks ago'],
  ['2026-11-15', '8 weeks ago'],
  ['2026-11-14', '2 months ago'],
  ['2025-01-15', '23 months ago'],
  ['2025-01-14', '2 years ago'],
  ['1996-02-29', '30 years ago'],
])('on 2027-01-14, a confession on %s was %s', (last, words) => {
  expect(timeSince(last, '2027-01-14')).toBe(words);
});

test('the opening words give the time, or leave a gap for it', () => {
  expect(openingWords('2027-01-13', '2027-01-14')).toMatch(/was yesterday\.$/);
  expect(openingWords(undefined, '2027-01-14')).toMatch(/about … ago\.$/);
});

test('a child has no other state of life', () => {
  expect(toggleState(['married'], 'parent')).toEqual(['married', 'parent']);
  expect(toggleState(['married', 'parent'], 'child')).toEqual(['child']);
  expect(toggleState(['child'], 'teenager')).toEqual(['teenager']);
  expect(toggleState(['child'], 'child')).toEqual([]);
});

test('unticking everything does not hide that a saved list remains', () => {
  expect(keepingOf([], ['a'])).toBe('changed');
  expect(keepingOf(['b', 'a'], ['a', 'b'])).toBe('saved');
});
