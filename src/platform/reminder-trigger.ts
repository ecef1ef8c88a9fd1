import type {
  SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';

import type { Alarm } from '../domain/reminders/alarms';

export const CHANNEL_ID = 'reminders';

/** Never a DATE trigger: both systems turn that into an instant, which stays behind on a journey. */
export function triggerOf(
  { time, days }: Pick<Alarm, 'time' | 'days'>,
  system: string,
  types: typeof SchedulableTriggerInputTypes,
): SchedulableNotificationTriggerInput {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const at = { hour, minute, channelId: CHANNEL_ID };
  if (days.kind === 'daily') return { type: types.DAILY, ...at };
  if (days.kind === 'weekly') return { type: types.WEEKLY, weekday: days.weekday + 1, ...at };
  const [year, month = 1, day = 1] = days.date.split('-').map(Number);
  // Android has no CALENDAR trigger. Its YEARLY one counts months from 0.
  return system === 'ios'
    ? { type: types.CALENDAR, year, month, day, ...at }
    : { type: types.YEARLY, month: month - 1, day, ...at };
}
