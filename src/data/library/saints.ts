import type { Day } from '../../domain/day';
import { feastOn, type Saint, type SaintSummary } from '../../domain/library/saint';
import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';
import { readLiturgicalDay } from '../calendar/days';
import type { ContentDb } from '../content-db';

const summaries = (content: ContentDb) =>
  content
    .selectFrom('saints')
    .select(['id', 'name', 'title', 'feastMonth', 'feastDay', 'role', 'years'])
    .select(['patronage', 'aliases']);

const withLists = <Row extends { patronage: string; aliases: string }>({
  patronage,
  aliases,
  ...row
}: Row) => ({
  ...row,
  patronage: JSON.parse(patronage) as string[],
  aliases: JSON.parse(aliases) as string[],
});

/** In alphabetical order. */
export async function listSaints(content: ContentDb): Promise<SaintSummary[]> {
  return (await summaries(content).orderBy('position').execute()).map(withLists);
}

/** In the order of `ids`. */
export async function readSummaries(content: ContentDb, ids: string[]): Promise<SaintSummary[]> {
  const rows = await summaries(content).where('id', 'in', ids).execute();
  return rows.map(withLists).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function readSaint(content: ContentDb, id: string): Promise<Saint | null> {
  const row = await summaries(content)
    .select(['place', 'bio', 'prayer'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  const novenas = await content
    .selectFrom('novenas')
    .select(['id', 'title'])
    .where('saintId', '=', id)
    .orderBy('position')
    .execute();
  return { ...withLists(row), bio: row.bio.split(/\n+/), novenas };
}

/** Those whom the chosen calendar celebrates on a day, and otherwise those of its date. */
export async function readSaintsOfDay(
  content: ContentDb,
  { day, choice }: { day: Day; choice: CalendarChoice },
): Promise<SaintSummary[]> {
  const kept = await readLiturgicalDay(content, { day, choice });
  const ids = kept ? [kept.celebrationId, ...kept.optionalMemorials.map(({ id }) => id)] : [];
  const inCalendar = content.selectFrom('saintCelebrations').select('saintId');
  const celebrated = await summaries(content)
    .where('id', 'in', inCalendar.where('celebrationId', 'in', ids))
    .orderBy('position')
    .execute();
  if (celebrated.length > 0) return celebrated.map(withLists);

  const ofDate = await summaries(content)
    .where((saint) => saint.and(feastOn(day)))
    .orderBy((saint) => saint('id', 'in', inCalendar), 'desc')
    .orderBy('position')
    .execute();
  return ofDate.map(withLists);
}
