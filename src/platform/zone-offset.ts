const formats = new Map<string, Intl.DateTimeFormat>();

function wallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formats.set(timeZone, format);
  return format;
}

/** How many minutes the clocks of an IANA zone are ahead of UTC at an instant. */
export function zoneOffsetMinutes(timeZone: string, epochMs: number): number {
  // Only the digits are read, because Hermes leaves the punctuation to each system.
  const digits = wallClockFormat(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = digits.map(Number);
  // Some systems write the hour after midnight as 24.
  const wallMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallMs / 60_000 - Math.floor(epochMs / 60_000);
}
