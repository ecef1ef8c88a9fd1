import { requireVerse } from '../../domain/bible/addresses';
import type { MarkKind, VerseMark } from '../../domain/bible/marks';
import type { Stamp } from '../../domain/moment';
import type { VerseRange } from '../../domain/scripture/verse-key';
import type { UserDb } from '../user-db';

export async function setVerseMark(
  user: UserDb,
  { verseKey, kind, marked }: VerseMark & { marked: boolean },
  now: Stamp,
) {
  if (marked) {
    requireVerse(verseKey);
    await user
      .insertInto('verseMark')
      .values({ verseKey, kind, createdAt: now.at, day: now.day })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await user
      .deleteFrom('verseMark')
      .where((row) => row.and({ verseKey, kind }))
      .execute();
  }
}

export const listMarksIn = (user: UserDb, { first, last }: VerseRange): Promise<VerseMark[]> =>
  user
    .selectFrom('verseMark')
    .select(['verseKey', 'kind'])
    .where((row) => row.between('verseKey', first, last))
    .execute();

/** Newest first. */
export function listMarksOfKind(user: UserDb, kind: MarkKind) {
  return user
    .selectFrom('verseMark')
    .select(['verseKey', 'kind', 'day'])
    .where('kind', '=', kind)
    .orderBy('createdAt', 'desc')
    .execute();
}
