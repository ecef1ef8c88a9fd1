import { listReminders } from '../data/reminders/reminders';
import { stampAt } from '../domain/moment';
import type { AppThunk } from '../state/store';
import { practiceRoute } from './practice-route';

/** Found when it is tapped, since a notification repeats for weeks and the readings change daily. */
export const findReminderRoute =
  (reminderId: string | null): AppThunk<Promise<string>> =>
  async (_dispatch, getState, { services, user }) => {
    const today = stampAt(services.clock.now(), getState().session.settings.dayEndsAt).day;
    const reminders = await listReminders(await user(), today);
    const subject = reminders.find(({ id }) => id === reminderId)?.subject;
    if (!subject) return '/';
    if (subject.kind === 'habit')
      return subject.link ? practiceRoute(subject.link, today).href : '/';
    return `/${subject.kind === 'novena' ? 'novenas' : 'plans'}/${encodeURIComponent(subject.id)}`;
  };
