import type { ChapterAddress } from '../../domain/scripture/chapters';
import type { ContentDb } from '../content-db';

export async function readBookIntroduction(
  content: ContentDb,
  bookId: number,
): Promise<string | null> {
  const row = await content
    .selectFrom('bookIntroductions')
    .select('text')
    .where('bookId', '=', bookId)
    .executeTakeFirst();
  return row?.text ?? null;
}

export async function readChapterSummary(
  content: ContentDb,
  { bookId, chapter }: ChapterAddress,
): Promise<string | null> {
  const row = await content
    .selectFrom('chapterSummaries')
    .select('text')
    .where('bookId', '=', bookId)
    .where('chapter', '=', chapter)
    .executeTakeFirst();
  return row?.text ?? null;
}
