import { COMMENTARY_SOURCES } from '../../domain/commentary/note';
import { booksOfPart } from '../../domain/search/bible-parts';
import { withSparingPrefix } from '../../domain/search/expressions';
import type { Wanted } from '../../domain/search/query';
import type { GroupResults, Slice, TextHit } from '../../domain/search/results';
import { citeVerse } from '../../domain/scripture/chapters';
import { verseKey } from '../../domain/scripture/verse-key';
import { citeNote } from '../../domain/commentary/cite-note';
import { firstNoteId } from '../commentary/tables';
import type { ContentDb } from '../content-db';
import { findRows } from './text-index';

async function verseHits(content: ContentDb, keys: number[]): Promise<TextHit[]> {
  const verses = await content.selectFrom('verse').selectAll().where('key', 'in', keys).execute();
  return verses.map(({ key, text }) => ({
    kind: 'verse',
    id: String(key),
    key,
    title: citeVerse(key),
    detail: null,
    text,
  }));
}

async function noteHits(content: ContentDb, ids: number[]): Promise<TextHit[]> {
  const notes = await content.selectFrom('commentary').selectAll().where('id', 'in', ids).execute();
  return notes.map((note) => {
    const { name, date } = COMMENTARY_SOURCES[note.source];
    return {
      kind: 'commentary',
      id: String(note.id),
      key: note.firstKey,
      title: `${note.author ?? name} on ${citeNote(note)}`,
      detail: note.author ? `${name}, ${date}` : `Note of ${date}`,
      text: note.text,
    };
  });
}

const TEXTS = {
  bible: { index: 'verseSearch', firstId: (book: number) => verseKey(book, 0, 0), read: verseHits },
  commentary: { index: 'commentarySearch', firstId: firstNoteId, read: noteHits },
} as const;

export async function searchText(
  content: ContentDb,
  group: keyof typeof TEXTS,
  typedWords: readonly Wanted[],
  slice: Slice,
  part: string,
): Promise<GroupResults> {
  const { index, firstId, read } = TEXTS[group];
  const { first, last } = booksOfPart(part);
  const wanted = typedWords.map(withSparingPrefix);
  const scope = { index, from: firstId(first), to: firstId(last + 1) };
  const { total, ids, hasPhrase } = await findRows(content, scope, wanted, slice);
  const hits = ids.length > 0 ? await read(content, ids) : [];
  hits.sort((a, b) => ids.indexOf(Number(a.id)) - ids.indexOf(Number(b.id)));
  const closeness = group === 'bible' && hasPhrase ? 'phrase' : 'anywhere';
  return { group, total, hits, wanted, closeness };
}
