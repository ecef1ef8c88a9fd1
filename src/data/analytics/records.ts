import { sql } from 'kysely';

import type { Amount } from '../../domain/analytics/series';
import type { Day, DaySpan } from '../../domain/day';
import type { UserDb } from '../user-db';

const within = ({ first, last }: DaySpan) => sql<boolean>`day BETWEEN ${first} AND ${last}`;

/** Minutes of prayer, chapters (rereadings too) and hours of service and charity, by day. */
export async function listDailyAmounts(user: UserDb, span: DaySpan) {
  const { rows } = await sql<Amount>`
    SELECT kind AS measure, day, sum(minutes) AS amount FROM prayerSession
      WHERE ${within(span)} GROUP BY day, kind
    UNION ALL SELECT 'chapters', day, count(*) FROM chapterRead WHERE ${within(span)} GROUP BY day
    UNION ALL SELECT 'service', day, total(hours) FROM logEntry
      WHERE ${within(span)} AND type <> 'mass' GROUP BY day`.execute(user);
  return rows;
}

export async function listSacraments(user: UserDb, span: DaySpan) {
  const { rows } = await sql<Amount>`
    SELECT type AS measure, day, 1 AS amount FROM logEntry WHERE ${within(span)} AND type = 'mass'
    UNION ALL SELECT type, day, 1 FROM sacramentEvent
      WHERE type IN ('communion', 'confession') AND ${within(span)}`.execute(user);
  return rows;
}

export async function listTicksByHabit(user: UserDb, span: DaySpan): Promise<Map<string, Day[]>> {
  const { rows } = await sql<{ id: string; days: string | null }>`
    SELECT id, (SELECT group_concat(day) FROM habitCheck
      WHERE habitId = habit.id AND ${within(span)}) AS days
    FROM habit`.execute(user);
  return new Map(rows.map(({ id, days }) => [id, days?.split(',') ?? []]));
}

export async function countRecordsByDay(user: UserDb, span: DaySpan): Promise<Record<Day, number>> {
  const rows = await user.selectFrom('activeDay').selectAll().where(within(span)).execute();
  return Object.fromEntries(rows.map(({ day, records }) => [day, records]));
}
