import type { Instant } from '../moment';
import { plural } from '../plural';

/** `id` is taken when the prayer begins, so that finishing it twice logs it once. */
export interface PrayerTime {
  id: string;
  startedAt: Instant;
  seconds: number;
}

/**
 * Counts time spent in prayer. Each reading shows that someone is there, and no more than
 * `longestSilence` seconds count between two, so that a phone left lying logs no hours.
 */
export function createStopwatch(nowMs: () => number, start: number, longestSilence: number) {
  let counted = start;
  let sinceReading = 0;
  let runningSince: number | null = null;

  function setRunning(running: boolean) {
    const now = nowMs();
    sinceReading += Math.max(0, now - (runningSince ?? now)) / 1000;
    runningSince = running ? now : null;
  }

  function read() {
    setRunning(runningSince !== null);
    counted += Math.min(sinceReading, longestSilence);
    sinceReading = 0;
    return Math.round(counted);
  }

  return { setRunning, read };
}

export function formatTimeSpent(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return minutes === 0 ? 'Under a minute' : plural(minutes, 'minute');
}
