import type { Day } from '../day';
import { dayOfMonth, MONTH_NAMES } from '../day-format';

export const SAINT_TITLES = ['Saint', 'Saints', 'Blessed', 'Blesseds'] as const;

export type SaintTitle = (typeof SAINT_TITLES)[number];

interface Feast {
  feastMonth: number;
  feastDay: number;
}

export interface SaintSummary extends Feast {
  id: string;
  name: string;
  title: SaintTitle | null;
  role: string;
  years: string | null;
  patronage: string[];
  aliases: string[];
}

export interface Saint extends SaintSummary {
  place: string | null;
  /** In paragraphs. */
  bio: string[];
  prayer: string;
  novenas: { id: string; title: string }[];
}

export const feastOn = (day: Day): Feast => ({
  feastMonth: Number(day.slice(5, 7)),
  feastDay: dayOfMonth(day),
});

/** "January 28" */
export const formatFeast = ({ feastMonth, feastDay }: Feast) =>
  `${MONTH_NAMES[feastMonth - 1]} ${feastDay}`;

/** "Saint Thomas Aquinas" */
export const titledName = ({ title, name }: SaintSummary) => (title ? `${title} ${name}` : name);

/** "Priest and Doctor, 1225–1274". Under a bare name, it tells a blessed from a saint. */
export function describeSaint({ title, role, years }: SaintSummary): string {
  const life = years ? `${role}, ${years}` : role;
  return title?.startsWith('Blessed') ? `Blessed · ${life}` : life;
}
