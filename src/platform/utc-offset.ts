import { getCalendars } from 'expo-localization';

import { zoneOffsetMinutes } from './zone-offset';

/** Hermes's `Date` keeps the zone that the app was launched in, so the system is asked instead. */
export function utcOffsetMinutes(epochMs: number): number {
  const { timeZone } = getCalendars()[0];
  try {
    if (timeZone) return zoneOffsetMinutes(timeZone, epochMs);
  } catch {
    // Hermes refuses some names that a system gives its zone, and the app must still start.
  }
  return -new Date(epochMs).getTimezoneOffset();
}
