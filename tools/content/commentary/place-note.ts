import { douayVerses } from '../../../src/domain/scripture/douay-verses';
import { splitVerseKey, verseKey, type VerseKey } from '../../../src/domain/scripture/verse-key';
import { versesOf, type UsfmLine } from '../scripture/usfm';
import type { NewNote, Source } from './source';

const SAME_VERSE = 0.6;

const wordsOf = (text = '') => new Set(text.toLowerCase().match(/[a-z]{3,}/g));

/**
 * Gives the Douay verse that an edition means by a number. Editions divide some chapters
 * differently, so a verse's words decide, and not its number. Verse 0 is the chapter's opening.
 */
export function verseFinder(source: Source, lines: readonly UsfmLine[], chapter: number) {
  const { book, verses } = source;
  const keys = douayVerses(book.id, chapter);
  const editionVerses = versesOf(lines, chapter);

  return (verse: number): VerseKey => {
    const numbered = verseKey(book.id, chapter, verse);
    const nearest = Math.min(Math.max(numbered, keys[0]!), keys.at(-1)!);
    const theirs = wordsOf(editionVerses.get(verse));
    const compare = (key: VerseKey) => {
      const ours = wordsOf(verses.get(key));
      const shared = [...theirs].filter((word) => ours.has(word)).length;
      return { key, ofTheirs: shared / theirs.size, ofOurs: shared / ours.size };
    };
    const same = compare(nearest);
    const [better] =
      Math.max(same.ofTheirs, same.ofOurs) >= SAME_VERSE
        ? []
        : keys
            .map(compare)
            .filter(({ ofTheirs }) => ofTheirs >= SAME_VERSE)
            .sort((a, b) => b.ofTheirs + b.ofOurs - a.ofTheirs - a.ofOurs);
    const key = better?.key ?? nearest;
    if (verse > 0 && key !== numbered) source.moved(`${chapter}:${verse}`, key);
    return key;
  };
}

/** Notes whose catchword is in another verse than the one that their edition names. */
const STRAYS: Record<string, [catchword: string, verse: number]> = {
  'challoner joshua 14:4': ['Hebron belonged', 14],
  'challoner judges 19:10': ['Jemini', 16],
  'challoner jude 1:17': ['Sensual men', 19],
  'challoner jude 1:21': ['Building yourselves', 20],
  'haydock genesis 41:55': ['World', 54],
  'haydock judges 18:4': ['Voice', 3],
  'haydock isaiah 9:9': ['Cedars', 10],
  'haydock matthew 16:4': ['You know then', 3],
};

/** Haydock's notes go on to other catchwords, so his are widened and not moved. */
export function underItsCatchword(source: Source, note: NewNote): NewNote {
  const { bookId, chapter, verse } = splitVerseKey(note.firstKey);
  const stray = STRAYS[`${note.source} ${source.book.slug} ${chapter}:${verse}`];
  if (!stray || !note.text.startsWith(stray[0])) return note;
  const key = verseKey(bookId, chapter, stray[1]);
  source.moved(`${chapter}:${verse}`, key);
  const keys = note.source === 'haydock' ? [key, note.firstKey] : [key];
  return { ...note, firstKey: Math.min(...keys), lastKey: Math.max(...keys) };
}
