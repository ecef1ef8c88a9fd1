import type { TableName } from './rows';

/** How a person thinks of their records. Settings and places kept are not counted. */
const KINDS = {
  Habits: ['habit'],
  'Habit ticks': ['habitCheck'],
  'Journal entries': ['journalEntry'],
  'Log entries': ['logEntry'],
  Prayers: ['prayerSession'],
  'Chapters read': ['chapterRead'],
  'Other records': [
    'keptDay',
    'verseMark',
    'planRun',
    'episodeDone',
    'favouritePrayer',
    'novenaRun',
    'sacramentEvent',
    'triviaAttempt',
  ],
} satisfies Record<string, TableName[]>;

export type Summary = { label: string; count: number }[];

export const COUNTED_TABLES: TableName[] = Object.values(KINDS).flat();

export const summarise = (countOf: (table: TableName) => number): Summary =>
  Object.entries(KINDS).map(([label, tables]) => ({
    label,
    count: tables.reduce((sum, table) => sum + countOf(table), 0),
  }));

export const hasRecords = (summary: Summary) => summary.some(({ count }) => count > 0);
