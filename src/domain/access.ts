import type { Instant } from './moment';

export interface Entitlement {
  active: boolean;
  expiresAt: Instant | null;
}

export const NO_ENTITLEMENT: Entitlement = { active: false, expiresAt: null };

export const ANNUAL_SUBSCRIPTION = 'annual';

/** The one table of what needs a subscription. Everything else is free. */
export const LOCKED_FEATURES = {
  rosary: { title: 'The guided Rosary', detail: 'Bead by bead, with Scripture for each mystery' },
  novenas: { title: 'Novenas', detail: 'Nine days of prayer with a saint, or for a need' },
  plans: { title: 'Reading plans', detail: 'From a first week to the whole Bible' },
  newJournalEntry: { title: 'New journal entries', detail: 'What you have written stays yours' },
  analytics: { title: 'Analytics', detail: 'Your prayer by week, month, year and season' },
} as const;

export type LockedFeature = keyof typeof LOCKED_FEATURES;

export function isEntitled({ active, expiresAt }: Entitlement, now: Instant): boolean {
  return active && (expiresAt === null || Date.parse(now) < Date.parse(expiresAt));
}
