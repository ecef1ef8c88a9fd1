import type { Generated, Kysely } from 'kysely';

import type { MarkKind } from '../domain/bible/marks';
import type { Day } from '../domain/day';
import type { HabitCategory } from '../domain/habits/habit';
import type { Practice } from '../domain/habits/practice';
import type { Schedule } from '../domain/habits/schedule';
import type { LogType } from '../domain/log/log-entry';
import type { Instant } from '../domain/moment';
import type { NovenaRun } from '../domain/novenas/run';

type Flag = 0 | 1;

/** The tables of `user.db` after the last migration. */
export interface UserTables {
  /** `value` is JSON. */
  setting: { key: string; value: string };
  entitlement: { id: 1; active: Flag; expiresAt: Instant | null; lastCheckedAt: Instant };

  habit: {
    id: string;
    name: string;
    category: HabitCategory;
    link: Practice | null;
    position: number;
    createdAt: Day;
    archived: Flag;
  };
  /** Holds from `fromDay` until the next row. `targetWeekdays` is digits: "06" is the weekend. */
  habitSchedule: {
    habitId: string;
    fromDay: Day;
    kind: Schedule['kind'];
    targetWeekdays: string;
    times: number;
    paused: Flag;
  };
  habitCheck: {
    id: Generated<number>;
    habitId: string;
    day: Day;
    doneAt: Instant;
    automatic: Flag;
  };
  /** Days on which a deleted habit was ticked. They keep their Cross Journey credit. */
  keptDay: { day: Day };
  /** Written only by triggers: how many records fall on each day. */
  activeDay: { day: Day; records: number };

  /** A row for each day on which the chapter was read. */
  chapterRead: { bookId: number; chapter: number; day: Day; readAt: Instant };
  readingPlace: { id: 1; verseKey: number };
  verseMark: { verseKey: number; kind: MarkKind; createdAt: Instant; day: Day };
  /** A finished run that was reset stays, no longer current, and so keeps its plant. */
  planRun: { id: string; planId: string; startDay: Day; completedDay: Day | null; current: Flag };
  planDayDone: { runId: string; dayNumber: number; day: Day; doneAt: Instant };
  episodeDone: { episodeId: string; day: Day; doneAt: Instant };

  prayerSession: {
    id: string;
    kind: 'rosary' | 'chaplet' | 'novena' | 'other';
    refId: string | null;
    startedAt: Instant;
    minutes: number;
    day: Day;
  };
  /** Where an unfinished Rosary or chaplet stands. */
  prayerPlace: {
    devotionId: string;
    sessionId: string;
    step: number;
    startedAt: Instant;
    seconds: number;
    day: Day;
  };
  favouritePrayer: { prayerId: string };
  novenaRun: Omit<NovenaRun, 'prayed'>;
  novenaDayDone: { runId: string; dayNumber: number; day: Day; doneAt: Instant };

  logEntry: {
    id: string;
    type: LogType;
    day: Day;
    hours: number;
    note: string;
    createdAt: Instant;
  };
  /** `logEntryId` is the Mass at which Communion was received. */
  sacramentEvent: {
    id: string;
    type: 'confession' | 'communion' | 'other';
    day: Day;
    logEntryId: string | null;
  };
  savedExamination: { promptId: string };

  journalEntry: {
    id: string;
    createdAt: Instant;
    updatedAt: Instant;
    day: Day;
    verseRef: string | null;
    mood: string | null;
    bodyHtml: string;
  };
  /** Derived from `bodyHtml`, for the list and its search. */
  journalText: { entryId: string; excerpt: string; folded: string };

  triviaAttempt: { id: string; at: Instant; day: Day; score: number; section: string | null };
  triviaSeen: { questionId: string; seenAt: Instant };

  /** For exactly one habit, novena run or plan run. `time` is `HH:mm` on the local clock. */
  reminder: {
    id: string;
    habitId: string | null;
    novenaRunId: string | null;
    planRunId: string | null;
    time: string;
  };

  /** What the last import replaced on `day`, as the text of a backup. */
  replacedData: { id: 1; day: Day; backup: string };
}

export type UserDb = Kysely<UserTables>;
