import { requireVerse } from '../../domain/bible/addresses';
import { chapterRange, type ChapterAddress } from '../../domain/scripture/chapters';
import type { VerseKey } from '../../domain/scripture/verse-key';
import type { UserDb } from '../user-db';

export async function readPlace(user: UserDb): Promise<VerseKey | null> {
  const place = await user.selectFrom('readingPlace').select('verseKey').executeTakeFirst();
  return place?.verseKey ?? null;
}

export async function keepPlace(user: UserDb, verseKey: VerseKey) {
  requireVerse(verseKey);
  await user.replaceInto('readingPlace').values({ id: 1, verseKey }).execute();
}

/** Moves the place to the head of a chapter, unless it is somewhere in that chapter already. */
export async function turnToChapter(user: UserDb, { bookId, chapter }: ChapterAddress) {
  const { first, last } = chapterRange(bookId, chapter);
  const place = await readPlace(user);
  if (place === null || place < first || place > last) await keepPlace(user, first);
}
