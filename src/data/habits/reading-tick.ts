import { sql } from 'kysely';

import type { Day } from '../../domain/day';
import type { Instant } from '../../domain/moment';
import type { UserDb } from '../user-db';
import { finishPractice, withdrawPractice } from './practices';

/** A tick that this reading made goes with it, or passes to the day's next reading. */
export async function withdrawTick(user: UserDb, { day, readAt }: { day: Day; readAt: Instant }) {
  const madeTheTick = await user
    .selectFrom('habitCheck')
    .select('id')
    .where((row) => row.and({ day, doneAt: readAt, automatic: 1 }))
    .executeTakeFirst();
  if (!madeTheTick) return;
  await withdrawPractice(user, 'scripture', day);
  const { rows } = await sql<{ at: Instant }>`
    SELECT readAt AS at FROM chapterRead WHERE day = ${day}
    UNION ALL SELECT doneAt FROM planDayDone WHERE day = ${day}
    UNION ALL SELECT doneAt FROM episodeDone WHERE day = ${day}
    ORDER BY at LIMIT 1`.execute(user);
  if (rows[0]) await finishPractice(user, 'scripture', { day, at: rows[0].at });
}
