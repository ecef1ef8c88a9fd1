import * as v from 'valibot';

import { HabitDraftSchema } from '../habits/habit';
import { MOST_TIMES } from '../habits/schedule';
import { MOODS } from '../journal/mood';
import { LogEntrySchema } from '../log/log-entry';
import { BOOKS } from '../scripture/books';
import { SettingsSchema } from '../settings';
import { day, flag, id, instant, verseKey, whole } from './fields';

const { name, category, link } = HabitDraftSchema.entries;
const { type, hours, note } = LogEntrySchema.entries;

/** A row of each table in a backup. A table comes after those that it points at. */
export const ROW_SCHEMAS = {
  setting: v.pipe(
    v.object({ key: v.keyof(SettingsSchema), value: v.string() }),
    v.check(
      ({ key, value }) =>
        v.is(v.pipe(v.string(), v.parseJson(), SettingsSchema.entries[key]), value),
      ({ input }) => `${input.key} has a value that the app does not offer`,
    ),
  ),

  habit: v.object({ id, name, category, link, position: whole(0), createdAt: day, archived: flag }),
  habitSchedule: v.pipe(
    v.object({
      habitId: id,
      fromDay: day,
      kind: v.picklist(['weekdays', 'weekly', 'monthly']),
      targetWeekdays: v.pipe(v.string(), v.regex(/^[0-6]{0,7}$/)),
      times: whole(0),
      paused: flag,
    }),
    v.check(
      ({ kind, targetWeekdays, times }) =>
        kind === 'weekdays' ? targetWeekdays !== '' : times >= 1 && times <= MOST_TIMES[kind],
      'this schedule cannot be kept',
    ),
  ),
  habitCheck: v.object({ id: whole(1), habitId: id, day, doneAt: instant, automatic: flag }),
  keptDay: v.object({ day }),

  chapterRead: v.pipe(
    v.object({ bookId: whole(1), chapter: whole(1), day, readAt: instant }),
    v.check(
      ({ bookId, chapter }) => chapter <= (BOOKS[bookId - 1]?.chapterCount ?? 0),
      'the Bible has no such chapter',
    ),
  ),
  readingPlace: v.object({ id: v.literal(1), verseKey }),
  verseMark: v.object({
    verseKey,
    kind: v.picklist(['bookmark', 'highlight']),
    createdAt: instant,
    day,
  }),
  planRun: v.object({
    id,
    planId: id,
    startDay: day,
    completedDay: v.nullable(day),
    current: flag,
  }),
  planDayDone: v.object({ runId: id, dayNumber: whole(1, 10_000), day, doneAt: instant }),
  episodeDone: v.object({ episodeId: id, day, doneAt: instant }),

  prayerSession: v.object({
    id,
    kind: v.picklist(['rosary', 'chaplet', 'novena', 'other']),
    refId: v.nullable(id),
    startedAt: instant,
    minutes: whole(0),
    day,
  }),
  prayerPlace: v.object({
    devotionId: id,
    sessionId: id,
    step: whole(0),
    startedAt: instant,
    seconds: whole(0),
    day,
  }),
  favouritePrayer: v.object({ prayerId: id }),
  novenaRun: v.object({
    id,
    devotionId: id,
    startDay: day,
    status: v.picklist(['active', 'completed', 'abandoned']),
    intention: v.string(),
    endedDay: v.nullable(day),
  }),
  novenaDayDone: v.object({ runId: id, dayNumber: whole(1, 9), day, doneAt: instant }),

  logEntry: v.object({ id, type, day, hours, note, createdAt: instant }),
  sacramentEvent: v.object({
    id,
    type: v.picklist(['confession', 'communion', 'other']),
    day,
    logEntryId: v.nullable(id),
  }),

  journalEntry: v.object({
    id,
    createdAt: instant,
    updatedAt: instant,
    day,
    verseRef: v.nullable(v.string()),
    mood: v.nullable(v.picklist(MOODS)),
    bodyHtml: v.string(),
  }),

  triviaAttempt: v.object({ id, at: instant, day, score: whole(0, 10), section: v.nullable(id) }),
  triviaSeen: v.object({ questionId: id, seenAt: instant }),

  reminder: v.pipe(
    v.object({
      id,
      habitId: v.nullable(id),
      novenaRunId: v.nullable(id),
      planRunId: v.nullable(id),
      time: v.pipe(v.string(), v.isoTime('is not a time of day')),
    }),
    v.check(
      (row) => [row.habitId, row.novenaRunId, row.planRunId].filter(Boolean).length === 1,
      'a reminder is for one habit, novena or plan',
    ),
  ),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type RowOf<Name extends TableName> = v.InferOutput<(typeof ROW_SCHEMAS)[Name]>;
export type Tables = { [Name in TableName]: RowOf<Name>[] };
export type AnyRow = Record<string, string | number | null>;

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export const columnsOf = (table: TableName) => Object.keys(ROW_SCHEMAS[table].entries);
