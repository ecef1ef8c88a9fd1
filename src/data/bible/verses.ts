import { sql } from 'kysely';

import { chapterRange, type ChapterAddress } from '../../domain/scripture/chapters';
import type { Verse } from '../../domain/scripture/passage';
import { splitVerseKey, type VerseKey } from '../../domain/scripture/verse-key';
import type { ContentDb } from '../content-db';

/** Empty only in a build made without the texts. */
export async function readChapter(
  content: ContentDb,
  { bookId, chapter }: ChapterAddress,
): Promise<Verse[]> {
  const { first, last } = chapterRange(bookId, chapter);
  const rows = await content
    .selectFrom('verse')
    .select(['key', 'text'])
    .where((row) => row.between('key', first, last))
    .orderBy('key')
    .execute();
  return rows.map(({ key, text }) => ({ key, ...splitVerseKey(key), text }));
}

export async function readVerseTexts(
  content: ContentDb,
  keys: VerseKey[],
): Promise<Record<VerseKey, string>> {
  const rows = await content
    .selectFrom('verse')
    .select(['key', 'text'])
    .where('key', 'in', sql<number>`(SELECT value FROM json_each(${JSON.stringify(keys)}))`)
    .execute();
  return Object.fromEntries(rows.map(({ key, text }) => [key, text]));
}
