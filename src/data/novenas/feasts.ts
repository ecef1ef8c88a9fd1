import { addDays, daysBetween, type Day } from '../../domain/day';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import { nextFeast } from '../../domain/novenas/feast';
import { canStartOn, SOON } from '../../domain/novenas/rules';
import { readLiturgicalDays } from '../calendar/days';
import type { ContentDb } from '../content-db';

interface When {
  today: Day;
  choice: CalendarChoice;
}

/** One Easter may come 55 weeks after the last. */
const LONGEST_WAIT = 55 * 7;

const feasts = (content: ContentDb) =>
  content
    .selectFrom('novenas')
    .select(['id', 'title', 'feastMonth', 'feastDay', 'feastCelebrationId']);

const calendarFrom = (content: ContentDb, choice: CalendarChoice, from: Day, days: number) =>
  readLiturgicalDays(content, { first: addDays(from, -1), last: addDays(from, days), choice });

export async function readNextFeast(
  content: ContentDb,
  { id, today, choice }: When & { id: string },
) {
  const novena = await feasts(content).where('id', '=', id).executeTakeFirstOrThrow();
  return nextFeast(novena, today, await calendarFrom(content, choice, today, LONGEST_WAIT));
}

/** The novenas to begin soon in order to end on the eve of their feast, the nearest first. */
export async function listStartingSoon(content: ContentDb, { today, choice }: When) {
  const from = addDays(today, 9);
  const [novenas, calendar] = await Promise.all([
    feasts(content).orderBy('position').execute(),
    calendarFrom(content, choice, from, SOON),
  ]);
  return novenas
    .flatMap(({ id, title, ...feast }) => {
      const dates = nextFeast(feast, from, calendar);
      return dates && canStartOn(dates.begin, today) ? { id, title, ...dates } : [];
    })
    .sort((one, other) => daysBetween(other.begin, one.begin));
}
