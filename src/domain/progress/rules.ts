import { daysBetween, type Day, type DaySpan } from '../day';

export const DAYS_PER_CROSS = 40;
export const DAYS_PER_BONSAI_STAGE = 7;
export const LAST_BONSAI_STAGE = 6;
export const CHAPTERS_PER_PLANT = 10;

/** `run` is the latest unbroken run of active days up to today. Today need not be active yet. */
export function streakOf(run: DaySpan | null, today: Day): number {
  if (!run || daysBetween(run.last, today) > 1) return 0;
  return daysBetween(run.first, run.last) + 1;
}

export function cupFill(checks: number, targeted: number): number {
  return targeted === 0 ? 0 : Math.min(1, checks / targeted);
}

export function crossJourney(creditedDays: number) {
  return {
    tier: 1 + Math.floor(creditedDays / DAYS_PER_CROSS),
    days: creditedDays % DAYS_PER_CROSS,
  };
}

export function bonsaiStage(streak: number): number {
  return Math.min(LAST_BONSAI_STAGE, Math.floor(streak / DAYS_PER_BONSAI_STAGE));
}
