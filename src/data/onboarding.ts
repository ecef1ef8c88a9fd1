import type { HabitDraft } from '../domain/habits/habit';
import { newId } from '../domain/id';
import type { CalendarChoice } from '../domain/liturgy/calendar-choice';
import type { Stamp } from '../domain/moment';
import { saveHabit } from './habits/habits';
import { readSettings, writeSettings } from './settings';
import type { UserDb } from './user-db';

/** The calendar is stored even if unchanged, so that travelling never switches it. */
export async function finishOnboarding(
  user: UserDb,
  { habits, calendar }: { habits: readonly HabitDraft[]; calendar: CalendarChoice },
  now: Stamp,
) {
  if ((await readSettings(user)).onboarded) return;
  for (const habit of habits) await saveHabit(user, { ...habit, id: newId() }, now);
  await writeSettings(user, { onboarded: true, calendar });
}
