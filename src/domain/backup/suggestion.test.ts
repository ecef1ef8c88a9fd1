import { isExportDue } from './suggestion';

test.each([
  [null, null, false],
  ['2027-01-02', null, false],
  ['2027-01-01', null, true],
  ['2026-06-01', '2027-01-02', false],
  ['2026-06-01', '2027-01-01', true],
])('on January 31, unsaved since %s and declined on %s: %s', (unsaved, declined, due) => {
  expect(isExportDue(unsaved, declined, '2027-01-31')).toBe(due);
});
