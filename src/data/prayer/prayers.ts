import { sql } from 'kysely';

import type { Day } from '../../domain/day';
import type { Prayer, PrayerSummary } from '../../domain/prayer/prayer';
import { looseMatch } from '../../domain/search/expressions';
import { parseQuery } from '../../domain/search/query';
import type { Settings } from '../../domain/settings';
import { readLiturgicalDay } from '../calendar/days';
import type { ContentDb } from '../content-db';
import type { StoredWording } from './tables';
import { expandWording } from './wording';

/** The whole book in its order, or what matches the typed words, best first. */
export function findPrayers(content: ContentDb, typed: string): Promise<PrayerSummary[]> {
  const prayers = content.selectFrom('prayers').select(['id', 'prayers.title', 'summary', 'group']);
  const match = looseMatch(parseQuery(typed, []).wanted);
  if (!match) return prayers.orderBy('position').execute();
  return prayers
    .innerJoin('prayerSearch', 'prayerSearch.rowid', 'position')
    .where(sql<boolean>`prayerSearch MATCH ${match}`)
    .orderBy(sql`position IN (SELECT rowid FROM prayerSearch(${`title: (${match})`}))`, 'desc')
    .orderBy(sql`bm25(prayerSearch, 20, 1)`)
    .execute();
}

export async function readPrayer(content: ContentDb, id: string): Promise<Prayer | null> {
  const row = await content
    .selectFrom('prayers')
    .select(['id', 'title', 'summary', 'group', 'source', 'note', 'form', 'wording'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...row,
    wording: await expandWording(content, JSON.parse(row.wording) as StoredWording),
  };
}

/** In Easter Time the Angelus has the words of the Regina Caeli, but keeps its own id. */
export async function readPrayerOfDay(
  content: ContentDb,
  { id, day, choice }: { id: string; day: Day; choice: Settings['calendar'] },
): Promise<Prayer | null> {
  const row = await content
    .selectFrom('prayers')
    .select('inEasterTime')
    .where('id', '=', id)
    .executeTakeFirst();
  const easterId = row?.inEasterTime;
  const isReplaced =
    easterId && (await readLiturgicalDay(content, { day, choice }))?.season === 'easter';
  const prayer = await readPrayer(content, isReplaced ? easterId : id);
  return prayer && { ...prayer, id };
}
