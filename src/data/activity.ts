import { sql } from 'kysely';

import type { Day, DaySpan } from '../domain/day';
import { streakOf } from '../domain/progress/rules';
import { runsOf } from '../domain/progress/runs';
import type { UserDb } from './user-db';

/** Days after today, left by flying west, are not counted until they come round again. */
export async function readStreak(user: UserDb, today: Day): Promise<number> {
  const { rows } = await sql<{ first: Day | null; last: Day | null }>`
    SELECT
      (SELECT max(day) FROM activeDay WHERE day <= ${today}) AS last,
      (SELECT day FROM activeDay AS this
        WHERE day <= ${today}
          AND NOT EXISTS (SELECT 1 FROM activeDay WHERE day = date(this.day, '-1 day'))
        ORDER BY day DESC LIMIT 1) AS first`.execute(user);
  const { first, last } = rows[0] ?? {};
  return streakOf(first && last ? { first, last } : null, today);
}

/** Active days, and the days of deleted habits, each once. */
export async function countCreditedDays(user: UserDb): Promise<number> {
  const { rows } = await sql<{ days: number }>`
    SELECT (SELECT count(*) FROM activeDay)
      + (SELECT count(*) FROM keptDay WHERE day NOT IN (SELECT day FROM activeDay)) AS days
  `.execute(user);
  return rows[0]?.days ?? 0;
}

/** Every unbroken run of active days up to today, oldest first. */
export async function listRuns(user: UserDb, today: Day): Promise<DaySpan[]> {
  // One value crosses from SQLite far faster than a row for each day of ten years.
  const { rows } = await sql<{ days: string | null }>`
    SELECT group_concat(day) AS days
    FROM (SELECT day FROM activeDay WHERE day <= ${today} ORDER BY day)`.execute(user);
  return runsOf(rows[0]?.days?.split(',') ?? []);
}
