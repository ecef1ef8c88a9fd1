let mockZone;
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockZone }] }));
const { utcOffsetMinutes } = jest.requireActual('./utc-offset');

const NOW = Date.UTC(2027, 0, 14);
const AT_LAUNCH = -new Date(NOW).getTimezoneOffset();

test.each([
  ['Europe/Rome', 60],
  ['Nowhere/Known', AT_LAUNCH],
  [null, AT_LAUNCH],
])('a phone whose zone is %s has a clock', (zone, minutes) => {
  mockZone = zone;
  expect(utcOffsetMinutes(NOW)).toBe(minutes);
});
