import { isSaturdayEvening } from './sunday-eve';

test.each([
  ['2027-01-16', '2027-01-16T15:59', false],
  ['2027-01-16', '2027-01-16T16:00', true],
  ['2027-01-16', '2027-01-17T01:30', true],
  ['2027-01-17', '2027-01-17T18:00', false],
  ['2027-01-15', '2027-01-16T01:30', false],
])('on %s at %s, Saturday evening is %s', (today, wallClock, expected) => {
  expect(isSaturdayEvening(today, wallClock)).toBe(expected);
});
