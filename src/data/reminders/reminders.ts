import type { Day } from '../../domain/day';
import { NO_TICKS } from '../../domain/habits/checklist';
import { newId } from '../../domain/id';
import { parseOrRefuse } from '../../domain/refusal';
import {
  habitDue,
  runDue,
  TimeSchema,
  type Reminder,
  type ReminderOwner,
} from '../../domain/reminders/reminder';
import { readTallies } from '../habits/checks';
import { listHabits } from '../habits/habits';
import type { UserDb } from '../user-db';

async function habitReminders(user: UserDb, today: Day): Promise<Reminder[]> {
  const rows = await user
    .selectFrom('reminder')
    .selectAll()
    .where('habitId', 'is not', null)
    .execute();
  if (rows.length === 0) return [];
  const [habits, { tallies }] = await Promise.all([listHabits(user), readTallies(user, today)]);
  return habits.flatMap(({ id, name, link, schedule, archived }) => {
    const row = rows.find(({ habitId }) => habitId === id);
    if (!row || archived) return [];
    return {
      id: row.id,
      time: row.time,
      owner: { habitId: id },
      subject: { kind: 'habit', id, name, link, schedule },
      due: habitDue(schedule, tallies[id] ?? NO_TICKS, today),
    };
  });
}

const daysDone = (user: UserDb, table: 'novenaDayDone' | 'planDayDone', runId: string) =>
  user.selectFrom(table).select(['dayNumber', 'day']).where('runId', '=', runId).execute();

async function novenaReminders(user: UserDb, today: Day): Promise<Reminder[]> {
  const rows = await user
    .selectFrom('reminder')
    .innerJoin('novenaRun', 'novenaRun.id', 'novenaRunId')
    .select(['reminder.id', 'time', 'novenaRun.id as runId', 'devotionId', 'startDay'])
    .where('status', '=', 'active')
    .execute();
  return Promise.all(
    rows.map(async ({ id, time, runId, devotionId, startDay }) => ({
      id,
      time,
      owner: { novenaRunId: runId },
      subject: { kind: 'novena' as const, id: devotionId },
      due: runDue({ startDay, done: await daysDone(user, 'novenaDayDone', runId) }, today),
    })),
  );
}

async function planReminders(user: UserDb, today: Day): Promise<Reminder[]> {
  const rows = await user
    .selectFrom('reminder')
    .innerJoin('planRun', 'planRun.id', 'planRunId')
    .select(['reminder.id', 'time', 'planRun.id as runId', 'planId', 'startDay'])
    .where('current', '=', 1)
    .where('completedDay', 'is', null)
    .execute();
  return Promise.all(
    rows.map(async ({ id, time, runId, planId, startDay }) => ({
      id,
      time,
      owner: { planRunId: runId },
      subject: { kind: 'plan' as const, id: planId },
      due: runDue({ startDay, done: await daysDone(user, 'planDayDone', runId) }, today),
    })),
  );
}

/** In order of time. Those of archived habits and of runs that have ended are left out. */
export async function listReminders(user: UserDb, today: Day): Promise<Reminder[]> {
  const lists = await Promise.all(
    [habitReminders, novenaReminders, planReminders].map((list) => list(user, today)),
  );
  return lists.flat().sort((one, other) => one.time.localeCompare(other.time));
}

/** Sets the time of a reminder, or with null removes it. */
export async function setReminder(
  user: UserDb,
  { owner, time }: { owner: ReminderOwner; time: string | null },
) {
  if (time === null) {
    await user
      .deleteFrom('reminder')
      .where((row) => row.and(owner))
      .execute();
  } else {
    await user
      .insertInto('reminder')
      .values({ id: newId(), ...owner, time: parseOrRefuse(TimeSchema, time) })
      .onConflict((conflict) => conflict.doUpdateSet({ time }))
      .execute();
  }
}
