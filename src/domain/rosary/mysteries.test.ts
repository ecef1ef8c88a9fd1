import { mysteriesOn } from './mysteries';

test.each([
  ['Sunday', 'glorious', '2027-01-10'],
  ['Monday', 'joyful', '2027-01-11'],
  ['Tuesday', 'sorrowful', '2027-01-12'],
  ['Wednesday', 'glorious', '2027-01-13'],
  ['Thursday', 'luminous', '2027-01-14'],
  ['Friday', 'sorrowful', '2027-01-15'],
  ['Saturday', 'joyful', '2027-01-16'],
])('%s has the %s mysteries', (_weekday, mysteries, day) => {
  expect(mysteriesOn(day)).toBe(mysteries);
});
