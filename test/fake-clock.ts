import type { Moment } from '../src/domain/moment';

/** From a local time with its offset, such as `2027-01-14T23:58-05:00`. */
export function momentAt(local: string): Moment {
  const epochMs = Date.parse(local);
  return { epochMs, utcOffsetMinutes: (Date.parse(`${local.slice(0, -6)}Z`) - epochMs) / 60_000 };
}

export function fakeClock(start: string) {
  let moment = momentAt(start);
  const listeners = new Set<() => void>();
  return {
    now: () => moment,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    moveTo(local: string) {
      moment = momentAt(local);
      listeners.forEach((listener) => listener());
    },
  };
}
