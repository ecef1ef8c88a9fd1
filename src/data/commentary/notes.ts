import type { Note } from '../../domain/commentary/note';
import { splitVerseKey, verseKey, type VerseKey } from '../../domain/scripture/verse-key';
import type { ContentDb } from '../content-db';

/** Every note whose range holds the verse, each source's in its own order. */
export function readNotes(content: ContentDb, key: VerseKey): Promise<Note[]> {
  const { bookId, chapter } = splitVerseKey(key);
  return (
    content
      .selectFrom('commentary')
      .selectAll()
      // No note runs over more than two chapters.
      .where('firstKey', '>', verseKey(bookId, chapter - 1, 0))
      .where('firstKey', '<=', key)
      .where('lastKey', '>=', key)
      .orderBy('id')
      .execute()
  );
}
