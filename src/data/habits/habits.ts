import { sql } from 'kysely';

import {
  HabitDraftSchema,
  isSameName,
  type Habit,
  type HabitDraft,
} from '../../domain/habits/habit';
import type { Stamp } from '../../domain/moment';
import { parseOrRefuse, Refusal } from '../../domain/refusal';
import type { UserDb } from '../user-db';
import { beginPeriod, periodFromRow } from './schedules';

/** Every habit, archived ones too, in the person's order. */
export async function listHabits(user: UserDb): Promise<Habit[]> {
  const rows = await user
    .selectFrom('habit')
    .innerJoin('habitSchedule', 'habitId', 'id')
    .selectAll()
    .orderBy('position')
    .orderBy('fromDay')
    .execute();
  const habits = new Map<string, Habit>();
  for (const row of rows) {
    const { id, name, category, link, createdAt } = row;
    const period = periodFromRow(row);
    const periods = [...(habits.get(id)?.periods ?? []), period];
    const archived = row.archived === 1;
    habits.set(id, {
      id,
      name,
      category,
      link,
      createdAt,
      archived,
      periods,
      schedule: period.schedule,
    });
  }
  return [...habits.values()];
}

const findNamesake = (habits: Habit[], { id, name }: { id: string; name: string }) =>
  habits.find((other) => other.id !== id && !other.archived && isSameName(other.name, name));

/** Creates the habit, or changes it from today. */
export async function saveHabit(user: UserDb, draft: HabitDraft & { id: string }, now: Stamp) {
  const { id } = draft;
  const { schedule, ...fields } = parseOrRefuse(HabitDraftSchema, draft);
  const habits = await listHabits(user);
  const before = habits.find((habit) => habit.id === id);
  const paused = before?.archived ?? false;
  const namesake = findNamesake(habits, { id, name: fields.name });
  if (namesake && !paused) {
    throw new Refusal(`You already have a habit named “${namesake.name}”.`, 'name');
  }
  const position = sql<number>`(SELECT coalesce(max(position) + 1, 0) FROM habit)`;
  await user
    .insertInto('habit')
    .values({ id, ...fields, position, createdAt: now.day, archived: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
  await beginPeriod(user, id, { fromDay: now.day, schedule, paused });
  if (before && before.link !== fields.link) {
    // Removing a record of the new practice must not take back a tick that the old one earned.
    await user.updateTable('habitCheck').set({ automatic: 0 }).where('habitId', '=', id).execute();
  }
}

export async function setArchived(
  user: UserDb,
  { id, archived }: { id: string; archived: boolean },
  now: Stamp,
) {
  const habits = await listHabits(user);
  const habit = habits.find((candidate) => candidate.id === id);
  if (!habit) throw new Refusal('That habit no longer exists.');
  const namesake = findNamesake(habits, habit);
  if (namesake && !archived) {
    throw new Refusal(
      `You already have a habit named “${namesake.name}”. Rename one of them first.`,
    );
  }
  await user
    .updateTable('habit')
    .set({ archived: archived ? 1 : 0 })
    .where('id', '=', id)
    .execute();
  await beginPeriod(user, id, { fromDay: now.day, schedule: habit.schedule, paused: archived });
}

/** Moves a habit one place up (-1) or down (1) among those that are not archived. */
export async function moveHabit(user: UserDb, { id, by }: { id: string; by: -1 | 1 }) {
  const ids = (await listHabits(user)).filter((habit) => !habit.archived).map((habit) => habit.id);
  const from = ids.indexOf(id);
  if (from < 0 || !ids[from + by]) return;
  ids.splice(from + by, 0, ...ids.splice(from, 1));
  for (const [position, habitId] of ids.entries()) {
    await user.updateTable('habit').set({ position }).where('id', '=', habitId).execute();
  }
}

/** Removes the habit and its ticks. Their days keep their Cross Journey credit. */
export async function deleteHabit(user: UserDb, id: string) {
  await user
    .insertInto('keptDay')
    .orIgnore()
    .expression(user.selectFrom('habitCheck').select('day').where('habitId', '=', id))
    .execute();
  await user.deleteFrom('habit').where('id', '=', id).execute();
}
