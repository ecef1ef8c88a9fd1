import * as v from 'valibot';

import { daysBetween, isDay, type Day } from '../day';
import { parseOrRefuse, Refusal } from '../refusal';
import { DAY_NUMBERS, describeOpening, standingOf, type NovenaRun } from './run';

/** A run may be set to begin this many days ahead, so as to end on the eve of its feast. */
export const SOON = 21;

const IntentionSchema = v.object({
  intention: v.pipe(v.string(), v.trim(), v.maxLength(1000, 'Keep it to 1,000 characters.')),
});

export const parseIntention = (intention: string) =>
  parseOrRefuse(IntentionSchema, { intention }).intention;

export const canStartOn = (day: Day, today: Day) =>
  isDay(day) && day >= today && daysBetween(today, day) <= SOON;

/** The run that a novena's pages show: the one under way, or one completed this very day. */
export const currentRun = (runs: readonly NovenaRun[], today: Day) =>
  runs.find(({ status }) => status === 'active') ??
  runs.find(({ status, endedDay }) => status === 'completed' && endedDay && endedDay >= today);

/** Gives the same run if the day is marked already. */
export function markDay(run: NovenaRun, dayNumber: number, today: Day): NovenaRun {
  if (!DAY_NUMBERS.includes(dayNumber)) throw new Refusal('A novena has no such day.');
  const standing = standingOf(run, dayNumber, today);
  if (standing === 'prayed') return run;
  if (standing === 'left') throw new Refusal('This novena is no longer under way.');
  if (standing === 'blocked') throw new Refusal(`${describeOpening(run, dayNumber, today)}.`);

  const prayed = [...run.prayed, { dayNumber, day: today }];
  if (prayed.length < DAY_NUMBERS.length) return { ...run, prayed };
  // After flying west, today may come before a day that is prayed already.
  const endedDay = prayed.reduce((last, { day }) => (day > last ? day : last), today);
  return { ...run, prayed, status: 'completed', endedDay };
}

/** A completed run is under way again, unless another of `runs` has taken its place. */
export function unmarkDay(run: NovenaRun, number: number, runs: readonly NovenaRun[]): NovenaRun {
  const prayed = run.prayed.filter(({ dayNumber }) => dayNumber !== number);
  if (run.status !== 'completed' || prayed.length === run.prayed.length) return { ...run, prayed };
  if (runs.some(({ status }) => status === 'active')) {
    throw new Refusal('You are praying this novena again, so the earlier one cannot be reopened.');
  }
  return { ...run, prayed, status: 'active', endedDay: null };
}

export const abandon = (run: NovenaRun, today: Day): NovenaRun =>
  run.status === 'active' ? { ...run, status: 'abandoned', endedDay: today } : run;
