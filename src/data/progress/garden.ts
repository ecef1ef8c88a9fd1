import { sql } from 'kysely';

import type { Plant } from '../../domain/progress/garden';
import { CHAPTERS_PER_PLANT } from '../../domain/progress/rules';
import type { ContentDb } from '../content-db';
import type { UserDb } from '../user-db';

/** The plants come oldest first. A chapter counts from its first reading. */
export async function readGarden(user: UserDb) {
  const [finished, read] = await Promise.all([
    sql<Plant>`
      SELECT 'novena' AS kind, devotionId AS sourceId, coalesce(endedDay, startDay) AS day
        FROM novenaRun WHERE status = 'completed'
      UNION ALL
      SELECT 'plan', planId, completedDay FROM planRun WHERE completedDay NOTNULL`.execute(user),
    // Beside min(), SQLite takes `readAt` from the same row. One value crosses faster than many.
    sql<{ chapters: string | null }>`
      SELECT group_concat(day || ' ' || bookId || ' ' || chapter) AS chapters FROM (
        SELECT min(day) AS day, readAt, bookId, chapter FROM chapterRead
        GROUP BY bookId, chapter ORDER BY 1, 2, 3, 4)`.execute(user),
  ]);
  const chapters = read.rows[0]?.chapters?.split(',') ?? [];
  const plants = [...finished.rows];
  for (let count = CHAPTERS_PER_PLANT; count <= chapters.length; count += CHAPTERS_PER_PLANT) {
    const [day = '', bookId, chapter] = chapters[count - 1]?.split(' ') ?? [];
    plants.push({ kind: 'chapters', day, bookId: Number(bookId), chapter: Number(chapter) });
  }
  plants.sort((one, other) => Number(one.day > other.day) - Number(one.day < other.day));
  return { plants, chaptersToNext: CHAPTERS_PER_PLANT - (chapters.length % CHAPTERS_PER_PLANT) };
}

export type Garden = Awaited<ReturnType<typeof readGarden>>;

export const listTitles = (content: ContentDb, table: 'novenas' | 'readingPlan') =>
  content.selectFrom(table).select(['id', 'title']).execute();
