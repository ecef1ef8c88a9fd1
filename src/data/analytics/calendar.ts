import { seasonPeriod } from '../../domain/analytics/periods';
import { addDays, type Day, type DaySpan } from '../../domain/day';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import { readLiturgicalDays } from '../calendar/days';
import type { ContentDb } from '../content-db';

/** Longer than Ordinary Time after the earliest Pentecost. */
const LONGEST_SEASON = 210;

/** Null outside the calendar's years. */
export async function readSeason(
  content: ContentDb,
  { day, today, choice }: { day: Day; today: Day; choice: CalendarChoice },
) {
  const span = { first: addDays(day, -LONGEST_SEASON), last: addDays(day, LONGEST_SEASON) };
  return seasonPeriod(await readLiturgicalDays(content, { ...span, choice }), day, today);
}

export async function readCelebrations(
  content: ContentDb,
  span: DaySpan & { choice: CalendarChoice },
) {
  const days = await readLiturgicalDays(content, span);
  return Object.fromEntries(days.map(({ day, title, colour }) => [day, { title, colour }]));
}

export type Celebrations = Awaited<ReturnType<typeof readCelebrations>>;
