import { WEEKDAYS } from '../../domain/day-format';
import type { SchedulePeriod } from '../../domain/habits/schedule';
import type { UserDb, UserTables } from '../user-db';

export function periodFromRow(row: UserTables['habitSchedule']): SchedulePeriod {
  const { fromDay, kind, times, paused } = row;
  const targetWeekdays = WEEKDAYS.filter((weekday) => row.targetWeekdays.includes(`${weekday}`));
  return {
    fromDay,
    paused: paused === 1,
    schedule: kind === 'weekdays' ? { kind, targetWeekdays } : { kind, times },
  };
}

/** Leaves earlier periods alone, so that past days are judged by the schedule they had. */
export async function beginPeriod(user: UserDb, habitId: string, period: SchedulePeriod) {
  const { fromDay, schedule, paused } = period;
  await user
    .deleteFrom('habitSchedule')
    .where('habitId', '=', habitId)
    .where('fromDay', '>=', fromDay)
    .execute();
  await user
    .insertInto('habitSchedule')
    .values({
      habitId,
      fromDay,
      kind: schedule.kind,
      targetWeekdays:
        schedule.kind === 'weekdays' ? [...schedule.targetWeekdays].sort().join('') : '',
      times: schedule.kind === 'weekdays' ? 0 : schedule.times,
      paused: paused ? 1 : 0,
    })
    .execute();
}
