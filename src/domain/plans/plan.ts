import { plural } from '../plural';

export const PLAN_GROUPS = [
  { id: 'beginning', title: 'To begin with' },
  { id: 'whole', title: 'Cover to cover' },
  { id: 'gospels', title: 'The Gospels' },
  { id: 'books', title: 'Parts of the Bible' },
  { id: 'seasons', title: 'The Church’s year' },
  { id: 'themes', title: 'Themes' },
  { id: 'trials', title: 'In hard times' },
] as const;

export interface Plan {
  id: string;
  title: string;
  group: (typeof PLAN_GROUPS)[number]['id'];
  summary: string;
  introduction: string;
  dayCount: number;
  /** Of reading, on an average day. */
  minutes: number;
}

export interface PlanDay {
  /** From 1. People's records point at it. */
  number: number;
  /** The days of a long plan have none. */
  title: string | null;
  citations: string[];
  minutes: number;
}

export interface PlanWithDays extends Plan {
  days: PlanDay[];
}

export interface PlanDayAddress {
  planId: string;
  dayNumber: number;
}

export const citeDay = ({ citations }: PlanDay) => citations.join(' · ');

export const nameDay = (day: PlanDay) => day.title ?? citeDay(day);

export const describeLength = ({ dayCount, minutes }: Plan) =>
  `${plural(dayCount, 'day')} · ${plural(minutes, 'minute')} a day`;
