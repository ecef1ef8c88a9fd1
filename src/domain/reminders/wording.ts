import { describeSchedule } from '../habits/schedule';
import type { ReminderSubject } from './reminder';

/**
 * Anyone can read a lock screen. A novena's title can tell of an illness or a grief, so it is never
 * shown, and nor is a habit's name once the app is locked.
 */
export function notificationWords(subject: ReminderSubject, appLock: boolean) {
  if (appLock) return { title: 'Your reminder', body: 'This is the time you set aside.' };
  if (subject.kind === 'habit') {
    return { title: subject.name, body: 'This is the time you set aside.' };
  }
  return subject.kind === 'novena'
    ? { title: 'Your novena', body: 'Today’s prayer is ready.' }
    : { title: 'Your reading plan', body: 'Today’s reading is ready.' };
}

export const RENEWAL_WORDS = {
  title: 'Your reminders',
  body: 'Open the app to keep all of them ringing.',
};

export function describeReminderDays(subject: ReminderSubject): string {
  if (subject.kind !== 'habit') return `Daily until the ${subject.kind} is finished`;
  const { schedule } = subject;
  if (schedule.kind === 'weekdays') return describeSchedule(schedule);
  return `Daily until done for the ${schedule.kind === 'weekly' ? 'week' : 'month'}`;
}
