import { addDays, type Day } from '../../domain/day';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import { celebrationsOf } from '../../domain/mass/celebrations';
import { readLiturgicalDays } from '../calendar/days';
import { readMasses } from '../calendar/masses';
import type { ContentDb } from '../content-db';
import type { UserDb } from '../user-db';
import { listMassParts } from './guides';

/** A date's celebrations, the default first, and every part that any Mass may have. */
export async function readMassGuide(
  content: ContentDb,
  { day, choice }: { day: Day; choice: CalendarChoice },
) {
  const [parts, masses] = await Promise.all([
    listMassParts(content),
    readMasses(content, { day, choice }),
  ]);
  if (masses.length === 0) return { parts, celebrations: [] };
  const span = { first: day, last: addDays(day, 1), choice };
  const [today, tomorrow] = await readLiturgicalDays(content, span);
  return { parts, celebrations: celebrationsOf(masses, today!, tomorrow) };
}

export async function isMassLogged(user: UserDb, day: Day): Promise<boolean> {
  const entry = await user
    .selectFrom('logEntry')
    .select('day')
    .where('day', '=', day)
    .where('type', '=', 'mass')
    .executeTakeFirst();
  return entry !== undefined;
}
