import { addDays, type Day } from './day';

/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export type Instant = string;

/** An instant, and how the wall clock stood where the device was. */
export interface Moment {
  epochMs: number;
  utcOffsetMinutes: number;
}

/** What a record stores when it is written. Its day is never worked out again. */
export interface Stamp {
  at: Instant;
  day: Day;
}

/** `YYYY-MM-DDTHH:mm` on the local wall clock. */
export function wallClock({ epochMs, utcOffsetMinutes }: Moment): string {
  return new Date(epochMs + utcOffsetMinutes * 60_000).toISOString().slice(0, 16);
}

/** Before the hour `dayEndsAt`, the night still belongs to the day before. */
export function stampAt(moment: Moment, dayEndsAt: number): Stamp {
  const wall = wallClock(moment);
  const date = wall.slice(0, 10);
  return {
    at: new Date(moment.epochMs).toISOString(),
    day: Number(wall.slice(11, 13)) < dayEndsAt ? addDays(date, -1) : date,
  };
}
