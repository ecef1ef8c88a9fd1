import { bookById } from '../../../src/domain/scripture/books';
import { verseKey, type VerseKey } from '../../../src/domain/scripture/verse-key';
import { readUsfm, type UsfmLine } from '../scripture/usfm';
import { haydockText } from './haydock-text';
import { underItsCatchword, verseFinder } from './place-note';
import type { NewNote, Source } from './source';

/** "16:13-14", "5:17---18", "<>:3", or "N.B." for a note that closes its chapter. */
const KEY = /^(?:\+ \\fr )?(?:(?:\d+|<>):(\d+)(?:-+(\d+))?|N\.B\.)\s*(?=\\f[kt])/;
/** A sub-note that has come loose from its note, and stands at the end of the chapter. */
const LOOSE_KEY = /^\[\d\] (?=Ver\. (\d+))/;
const INTRODUCTION_MARKERS = ['im', 'ip', 'iq', 'f'];

/** The notes on these psalms count from 1 again after so many verses. */
const PSALM_RESTARTS: Record<number, number> = { 9: 21, 113: 8 };

const note = (firstKey: VerseKey, lastKey: VerseKey, usfm: string): NewNote => ({
  source: 'haydock',
  firstKey,
  lastKey,
  author: null,
  text: haydockText(usfm),
});

function chapterNotes(source: Source, lines: UsfmLine[], chapter: number): NewNote[] {
  const find = verseFinder(source, lines, chapter);
  const restart = (source.book.slug === 'psalms' && PSALM_RESTARTS[chapter]) || 0;
  const notes: NewNote[] = [];
  let previous = 0;
  let offset = 0;
  for (const { marker, text: typed, verse: lastVerse } of lines) {
    if (marker !== 'f' && marker !== '') continue;
    // At 2 Samuel 16:10 the end of the range has slipped into the note.
    const text = typed.replace('\\ft ---11.', '-11\\ft');
    const key = KEY.exec(text) ?? LOOSE_KEY.exec(text);
    if (!key) {
      source.unplaced(`chapter ${chapter}: ${text}`);
      continue;
    }
    const first = Number(key[1] ?? lastVerse);
    if (first < previous) offset = restart;
    previous = first;
    const firstKey = find(first + offset);
    const lastKey = key[2] ? find(Number(key[2]) + offset) : firstKey;
    notes.push(note(firstKey, Math.max(firstKey, lastKey), text.slice(key[0].length)));
  }
  return notes.map((found) => underItsCatchword(source, found));
}

/** 2 Peter's introduction stands at the end of the file before its own. */
function introductionLines({ textsDir, book }: Source, lines: UsfmLine[]): UsfmLine[] {
  return book.slug === '2-peter'
    ? readUsfm(textsDir, 'haydock', bookById(book.id - 1)).filter(
        ({ chapter, marker }) => chapter && marker === 'im',
      )
    : lines.filter(({ chapter, marker }) => !chapter && INTRODUCTION_MARKERS.includes(marker));
}

/**
 * The notes, with the book's introduction after those on its first verse. The edition's own Bible,
 * with its summaries and marginal references, is left out.
 */
export function readHaydock(source: Source): NewNote[] {
  const lines = readUsfm(source.textsDir, 'haydock', source.book);
  const chapters = Map.groupBy(lines, ({ chapter }) => chapter);
  const notes = [...chapters].flatMap(([chapter, own]) =>
    chapter ? chapterNotes(source, own, chapter) : [],
  );
  const introduction = introductionLines(source, lines).map(({ text }) =>
    text.replace(KEY, 'On the prologue.'),
  );
  if (introduction.length === 0) return notes;
  const opening = verseKey(source.book.id, 1, 1);
  const text = ['Introduction to the book.', ...introduction].join(' --- ');
  return [...notes, note(opening, opening, text)];
}
