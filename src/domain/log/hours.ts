import { plural } from '../plural';

/** Hours are kept to the hundredth, and a sum of them is brought back to it. */
export const roundHours = (hours: number) => Math.round(hours * 100) / 100;

export const totalHours = (entries: readonly { hours: number }[]) =>
  roundHours(entries.reduce((total, { hours }) => total + hours, 0));

/** "1 hour", "2.5 hours" */
export const formatHours = (hours: number) => plural(roundHours(hours), 'hour');
