import { sql } from 'kysely';

import { monthOf, monthSpan, weekSpan, type Day, type DaySpan } from '../../domain/day';
import type { Tally } from '../../domain/habits/checklist';
import type { Instant, Stamp } from '../../domain/moment';
import { pastDaySchema } from '../../domain/record-day';
import { parseOrRefuse } from '../../domain/refusal';
import type { UserDb } from '../user-db';

export interface Tick {
  habitId: string;
  day: Day;
  done: boolean;
}

export async function setTick(user: UserDb, { habitId, day, done }: Tick, now: Stamp) {
  parseOrRefuse(pastDaySchema(now.day), day);
  if (done) {
    await user
      .insertInto('habitCheck')
      .values({ habitId, day, doneAt: now.at, automatic: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await user
      .deleteFrom('habitCheck')
      .where('habitId', '=', habitId)
      .where('day', '=', day)
      .execute();
  }
}

/** By habit id. A habit with no tick in the day's week or month has no entry. */
export async function readTallies(user: UserDb, day: Day) {
  const week = weekSpan(day);
  const month = monthSpan(monthOf(day));
  const othersIn = ({ first, last }: DaySpan) =>
    sql<number>`sum(day <> ${day} AND day BETWEEN ${first} AND ${last})`;
  const rows = await user
    .selectFrom('habitCheck')
    .select([
      'habitId',
      sql<Instant | null>`max(doneAt) FILTER (WHERE day = ${day})`.as('doneAt'),
      othersIn(week).as('othersInWeek'),
      othersIn(month).as('othersInMonth'),
    ])
    .where('day', '>=', week.first < month.first ? week.first : month.first)
    .where('day', '<=', week.last > month.last ? week.last : month.last)
    // The unary plus keeps SQLite on the index by day, instead of walking all history by habit.
    .groupBy(sql`+habitId`)
    .execute();
  const tallies: Record<string, Tally> = Object.fromEntries(
    rows.map(({ habitId, ...tally }) => [habitId, tally]),
  );
  return { day, tallies };
}

export async function countTicksByDay(user: UserDb, span: DaySpan): Promise<Record<Day, number>> {
  const rows = await user
    .selectFrom('habitCheck')
    .select(['day', sql<number>`count(*)`.as('ticks')])
    .where('day', '>=', span.first)
    .where('day', '<=', span.last)
    .groupBy('day')
    .execute();
  return Object.fromEntries(rows.map(({ day, ticks }) => [day, ticks]));
}

export async function listTickedDays(user: UserDb, span: DaySpan & { habitId: string }) {
  const rows = await user
    .selectFrom('habitCheck')
    .select('day')
    .where('habitId', '=', span.habitId)
    .where('day', '>=', span.first)
    .where('day', '<=', span.last)
    .orderBy('day')
    .execute();
  return rows.map((row) => row.day);
}
