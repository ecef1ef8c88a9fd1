import type { Clock } from '../src/ports/clock';

export interface MovableClock extends Clock {
  moveBy(ms: number): void;
  reset(): void;
}

/** Runs with the real clock, ahead of it or behind it by however far it has been moved. */
export function movableClock(real: Clock): MovableClock {
  const listeners = new Set<() => void>();
  let shiftMs = 0;

  function shiftTo(ms: number) {
    shiftMs = ms;
    listeners.forEach((listener) => listener());
  }

  return {
    now() {
      const moment = real.now();
      return { ...moment, epochMs: moment.epochMs + shiftMs };
    },
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = real.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    moveBy: (ms) => shiftTo(shiftMs + ms),
    reset: () => shiftTo(0),
  };
}
