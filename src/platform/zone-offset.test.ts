import * as fc from 'fast-check';

import { zoneOffsetMinutes } from './zone-offset';

test.each([
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['America/New_York', '2027-01-01T05:10:00Z', -300],
  ['Asia/Kathmandu', '2027-01-07T18:15:30Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', 840],
  ['UTC', '2027-01-07T00:00:00Z', 0],
])('%s at %s is %i minutes from UTC', (zone, instant, minutes) => {
  expect(zoneOffsetMinutes(zone, Date.parse(instant))).toBe(minutes);
});

test('agrees with the offset that Intl names, in any zone at any time', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) });
  fc.assert(
    fc.property(zones, instants, (timeZone, epochMs) => {
      const named = new Date(epochMs).toLocaleString('en', {
        timeZone,
        timeZoneName: 'longOffset',
      });
      const midnight = Date.parse(`1970-01-01T00:00${named.split('GMT')[1] || 'Z'}`);
      expect(zoneOffsetMinutes(timeZone, epochMs) * 60_000 + midnight).toBe(0);
    }),
  );
});
