import { daysBetween, type Day } from '../day';
import type { IndexEntry } from './sections';

export const TOPIC_NAMES = {
  doctrine: 'Doctrine',
  sacraments: 'Sacraments',
  liturgy: 'Liturgy',
  'vestments-and-vessels': 'Vestments and vessels',
  scripture: 'Scripture',
  morals: 'Morals',
  prayer: 'Prayer',
  'canon-law': 'Canon law',
  'church-offices': 'Church offices',
  'religious-orders': 'Religious orders',
  councils: 'Councils',
  'eastern-churches': 'Eastern Churches',
  'art-and-architecture': 'Art and architecture',
  'latin-phrases': 'Latin phrases',
} as const;

export type DictionaryTopic = keyof typeof TOPIC_NAMES;

export interface Term {
  id: string;
  term: string;
  topic: DictionaryTopic;
  aliases: string[];
  definition: string;
  seeAlso: IndexEntry[];
}

/** A prime larger than any dictionary, so that every term has its day before one comes again. */
const STRIDE = 104_729;

/** The alphabetical place, from 1, of a day's term. */
export const placeOfDay = (day: Day, termCount: number) =>
  ((Math.abs(daysBetween('2000-01-01', day)) * STRIDE) % termCount) + 1;
