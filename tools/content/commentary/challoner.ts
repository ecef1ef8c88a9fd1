import { chapterOf } from '../../../src/domain/scripture/chapters';
import { douayVerses } from '../../../src/domain/scripture/douay-verses';
import { splitVerseKey } from '../../../src/domain/scripture/verse-key';
import { readUsfm, versesOf, withoutNotes, type UsfmLine } from '../scripture/usfm';
import { joinParagraphs, typeset } from './paragraphs';
import { underItsCatchword, verseFinder } from './place-note';
import type { NewNote, Source } from './source';

const notesIn = (usfm: string) =>
  Array.from(usfm.matchAll(/\\f \+ \\fr \S+ (.*?)\\f\*/g), ([, note = '']) =>
    typeset(
      note
        .replace(/[,;]: (?=\\ft)/, ': ')
        .replace(/\?: (?=\\ft)/, '? ')
        .replaceAll('\\ft', ' ')
        .replace(/\\f[a-z]+[* ]/g, ''),
    ),
  );

function chapterNotes(source: Source, lines: UsfmLine[], chapter: number): NewNote[] {
  const find = verseFinder(source, lines, chapter);
  return lines.flatMap(({ text, verse }) =>
    notesIn(text).map((note) => {
      const key = find(verse);
      return underItsCatchword(source, {
        source: 'challoner',
        firstKey: key,
        lastKey: key,
        author: null,
        text: joinParagraphs([note]),
      });
    }),
  );
}

/** Capitals stand for the printed book's italics. */
const withoutCapitals = (text: string) =>
  text
    .replace(/(?<=[^.] )(?:THE|OF|IN|AS|WAS|OUR)\b/g, (word) => word.toLowerCase())
    .replace(/\b[A-Z]{2,}\b/g, (word) => word.charAt(0) + word.slice(1).toLowerCase());

/** Sirach and Lamentations have prologues outside their chapters, which are kept here. */
function introductionOf(lines: UsfmLine[]): string {
  const prologue = lines.filter(({ chapter }) => chapter === 0);
  return joinParagraphs([
    ...lines
      .filter(({ marker }) => marker === 'im')
      .map(({ text }) => typeset(withoutCapitals(text))),
    ...prologue.filter(({ marker }) => marker === 'cl').map(({ text }) => text),
    typeset([...versesOf(prologue, 0).values()].join(' ')),
    ...prologue.flatMap(({ text }) => notesIn(text)),
  ]);
}

function summaryIn({ marker, text, chapter }: UsfmLine): string | undefined {
  if (marker === 'cd') return withoutNotes(text);
  // Psalm 56's has run on from its Latin title.
  return marker === 's1' && chapter === 56 ? text.split('Deus. ')[1] : undefined;
}

/** A Douay psalm may be two of the reader's, or half of one. */
function summariesOf(bookId: number, lines: UsfmLine[]) {
  const summaries = new Map<number, string>();
  for (const line of lines) {
    const summary = summaryIn(line);
    if (!summary || !line.chapter) continue;
    const keys = douayVerses(bookId, line.chapter);
    for (const chapter of new Set(keys.map((key) => chapterOf(key).chapter))) {
      const earlier = summaries.get(chapter);
      const opening = earlier ? `${earlier} From verse ${splitVerseKey(keys[0]!).verse}: ` : '';
      summaries.set(chapter, opening + typeset(summary));
    }
  }
  return Array.from(summaries, ([chapter, text]) => ({
    bookId,
    chapter,
    text: joinParagraphs([text]),
  }));
}

export function readChalloner(source: Source) {
  const lines = readUsfm(source.textsDir, 'challoner', source.book);
  return {
    notes: [...Map.groupBy(lines, ({ chapter }) => chapter)].flatMap(([chapter, own]) =>
      chapter ? chapterNotes(source, own, chapter) : [],
    ),
    introduction: introductionOf(lines),
    summaries: summariesOf(source.book.id, lines),
  };
}
