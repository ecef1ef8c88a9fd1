import { getCalendars } from 'expo-localization';

import { zoneOffsetMinutes } from './zone-offset';

/** Hermes's `Date` keeps the zone that the app was launched in, so the system is asked instead. */
export function utcOffsetMinutes(epochMs: number): number {
  const { timeZone } = getCalendars()[0];
  return timeZone ? zoneOffsetMinutes(timeZone, epochMs) : -new Date(epochMs).getTimezoneOffset();
}
