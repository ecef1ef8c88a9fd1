import { bookById } from '../scripture/books';
import { citeVerse, type ChapterAddress } from '../scripture/chapters';
import { parseCitation, type Citation } from '../scripture/citation';
import { douayVerses } from '../scripture/douay-verses';
import type { Passage, Verse } from '../scripture/passage';
import { verseKey, type VerseAddress } from '../scripture/verse-key';
import { toDouay, toModern } from '../scripture/verse-map';
import { chapterTitle, keepsDouayNumbers } from './names';

/** A verse as it is set on the page. */
export interface NumberedVerse extends Pick<Verse, 'key' | 'text'> {
  /** "7", or "14-15" where the Douay joins two. Empty for a heading that only the Douay numbers. */
  number: string;
  /** The second half of a verse that the Douay divides. */
  continues: boolean;
  /** Verses were left out just before this one. */
  afterGap: boolean;
  /** Stands above the verse, as where a new chapter begins. */
  rubric: string | null;
}

type Label = ChapterAddress & { number: string };

const labelAt = ({ bookId, chapter, verse }: VerseAddress): Label => ({
  bookId,
  chapter,
  number: String(verse || ''),
});

function usualLabel(verse: Verse): Label {
  if (keepsDouayNumbers(verse.bookId)) return labelAt(verse);
  const [modern, another] = toModern(verse.key);
  if (modern && !another) return labelAt(modern);
  // Where it answers to several, it takes the numbers by which it is cited.
  const cited = parseCitation(citeVerse(verse.key))?.[0];
  if (!cited) return labelAt(verse);
  const { bookId, from, to } = cited;
  const number = from.verse === to.verse ? String(from.verse ?? '') : `${from.verse}-${to.verse}`;
  return { bookId, chapter: from.chapter, number };
}

function follows(previous: Verse, { key }: Verse): boolean {
  if (key === previous.key + 1) return true;
  const { bookId, chapter } = previous;
  return (
    previous.key === douayVerses(bookId, chapter).at(-1) &&
    key === douayVerses(bookId, chapter + 1)[0]
  );
}

function numberVerses(
  verses: Verse[],
  labelOf: (verse: Verse) => Label,
  announce: (label: Label, before?: Label) => string | null,
): NumberedVerse[] {
  return verses
    .map((verse) => ({ verse, label: labelOf(verse) }))
    .map(({ verse, label }, index, all) => {
      const [previous, next] = [all[index - 1], all[index + 1]];
      const afterGap = previous?.verse.bookId === verse.bookId && !follows(previous.verse, verse);
      const transposed =
        next?.verse.key === verse.key + 1 &&
        next.label.chapter === label.chapter &&
        Number(next.label.number) < Number(label.number);
      const rubric = announce(label, previous?.label);
      return {
        key: verse.key,
        text: verse.text,
        number: label.number,
        continues: !afterGap && !rubric && previous?.label.number === label.number,
        afterGap,
        rubric: rubric ?? (transposed ? 'The Douay-Rheims transposes these two verses' : null),
      };
    });
}

/** A whole chapter of the reader, which says where modern Bibles divide the chapters otherwise. */
export function numberChapter({ chapter }: ChapterAddress, verses: Verse[]): NumberedVerse[] {
  return numberVerses(verses, usualLabel, (label, before) => {
    if (label.chapter === (before?.chapter ?? chapter)) return null;
    return `Chapter ${label.chapter}${label.chapter === chapter ? '' : ' in modern Bibles'}`;
  });
}

function cites(citation: Citation, { bookId, chapter, verse }: VerseAddress): boolean {
  const place = verseKey(bookId, chapter, verse);
  return citation.some(
    ({ bookId: cited, from, to }) =>
      place >= verseKey(cited, from.chapter, from.verse ?? 0) &&
      place <= verseKey(cited, to.chapter, to.verse ?? 999),
  );
}

/** Whoever cites by the older chapters (Joel 2:28, Malachi 4:2) is shown those numbers. */
export function numberPassage(passage: Pick<Passage, 'citation' | 'verses'>): NumberedVerse[] {
  const citation = parseCitation(passage.citation) ?? [];
  const byOlderChapters = (verse: Verse) =>
    toDouay(verse).length === 0 &&
    cites(citation, verse) &&
    !toModern(verse.key).some((modern) => cites(citation, modern));
  return numberVerses(
    passage.verses,
    (verse) => (byOlderChapters(verse) ? labelAt(verse) : usualLabel(verse)),
    (label, before = label) => {
      const sameBook = before.bookId === label.bookId;
      if (sameBook && before.chapter === label.chapter) return null;
      const isPsalm = bookById(label.bookId).slug === 'psalms';
      return sameBook && !isPsalm ? `Chapter ${label.chapter}` : chapterTitle(label);
    },
  );
}
