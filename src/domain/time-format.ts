let formatter: Intl.DateTimeFormat | undefined;

/** `HH:mm` on the twelve- or twenty-four-hour clock, as the device's language has it. */
export function formatTime(time: string): string {
  formatter ??= new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return formatter.format(new Date(`2000-01-01T${time}:00Z`));
}
