import { sql } from 'kysely';

import { monthOf, monthSpan, type DaySpan, type Month } from '../../domain/day';
import type { LogEntry } from '../../domain/log/log-entry';
import type { UserDb, UserTables } from '../user-db';

const PAGE_SIZE = 30;

export type LogCursor = Pick<UserTables['logEntry'], 'day' | 'createdAt' | 'id'>;

export interface MonthTotals {
  month: Month;
  masses: number;
  communions: number;
  /** Service and charity together. A Mass adds none. */
  serviceHours: number;
}

export interface LogPage {
  entries: LogEntry[];
  /** Whole months, even where the page holds only a part of one. */
  totals: MonthTotals[];
  next: LogCursor | null;
}

const withCommunion = (user: UserDb) =>
  user.selectFrom('logEntry as entry').leftJoin('sacramentEvent', 'logEntryId', 'entry.id');

const selectEntries = (user: UserDb) => withCommunion(user).selectAll('entry').select('logEntryId');

const toEntry = ({
  logEntryId,
  ...row
}: UserTables['logEntry'] & { logEntryId: string | null }) => ({
  ...row,
  communion: logEntryId !== null,
});

export async function readLogEntry(user: UserDb, id: string): Promise<LogEntry | null> {
  const row = await selectEntries(user).where('entry.id', '=', id).executeTakeFirst();
  return row ? toEntry(row) : null;
}

function totalsByMonth(user: UserDb, first: Month, last: Month): Promise<MonthTotals[]> {
  return withCommunion(user)
    .select([
      sql<Month>`substr(entry.day, 1, 7)`.as('month'),
      sql<number>`sum(entry.type = 'mass')`.as('masses'),
      sql<number>`count(logEntryId)`.as('communions'),
      sql<number>`round(total(hours) FILTER (WHERE entry.type <> 'mass'), 2)`.as('serviceHours'),
    ])
    .where('entry.day', '>=', monthSpan(first).first)
    .where('entry.day', '<=', monthSpan(last).last)
    .groupBy('month')
    .execute();
}

/** Newest first. */
export async function readLogPage(user: UserDb, from: LogCursor | null): Promise<LogPage> {
  let query = selectEntries(user)
    .orderBy('entry.day', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (from) {
    query = query.where(
      sql<boolean>`(entry.day, createdAt, entry.id) <= (${from.day}, ${from.createdAt}, ${from.id})`,
    );
  }
  const rows = await query.execute();
  const [newest, oldest, next] = [rows[0], rows[rows.length - 1], rows[PAGE_SIZE]];
  return {
    entries: rows.slice(0, PAGE_SIZE).map(toEntry),
    totals:
      newest && oldest ? await totalsByMonth(user, monthOf(oldest.day), monthOf(newest.day)) : [],
    next: next ? { day: next.day, createdAt: next.createdAt, id: next.id } : null,
  };
}

/** Service and charity, oldest first. */
export function listService(user: UserDb, { first, last }: DaySpan) {
  return user
    .selectFrom('logEntry')
    .select(['day', 'type', 'hours', 'note'])
    .where('type', '<>', 'mass')
    .where('day', '>=', first)
    .where('day', '<=', last)
    .orderBy('day')
    .orderBy('createdAt')
    .execute();
}
