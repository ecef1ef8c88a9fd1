import type { Day } from '../day';
import { describeDue, dueDay } from '../plans/schedule';

export const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export interface NovenaRun {
  id: string;
  devotionId: string;
  startDay: Day;
  status: 'active' | 'completed' | 'abandoned';
  intention: string;
  endedDay: Day | null;
  /** Each day that was prayed, with the date on which it was. */
  prayed: { dayNumber: number; day: Day }[];
}

export const prayedOn = (run: NovenaRun, number: number): Day | undefined =>
  run.prayed.find(({ dayNumber }) => dayNumber === number)?.day;

/** A day opens on its date and never closes, so that a missed one can be made up. */
export function standingOf(run: NovenaRun, number: number, today: Day) {
  if (prayedOn(run, number)) return 'prayed';
  if (run.status !== 'active') return 'left';
  return dueDay(run, number) <= today ? 'open' : 'blocked';
}

export const firstUnprayed = (run: NovenaRun) =>
  DAY_NUMBERS.find((number) => !prayedOn(run, number));

export const openDays = (run: NovenaRun, today: Day) =>
  DAY_NUMBERS.filter((number) => standingOf(run, number, today) === 'open');

/** "today", "tomorrow", "on March 3" */
export const onDay = (day: Day, today: Day) => describeDue(day, today).replace(/^[A-Z]/, 'on $&');

export const describeOpening = (run: NovenaRun, number: number, today: Day) =>
  `Day ${number} opens ${onDay(dueDay(run, number), today)}`;

/** What comes next in a run, or how it ended. */
export function describeRun(run: NovenaRun, today: Day): string {
  const next = firstUnprayed(run);
  if (run.status !== 'active' || !next) {
    const ended = onDay(run.endedDay ?? run.startDay, today);
    return `${run.status === 'abandoned' ? 'Abandoned' : 'Completed'} ${ended}`;
  }
  const isOpen = standingOf(run, next, today) === 'open';
  return isOpen ? `Day ${next} of 9` : describeOpening(run, next, today);
}
