import { bookByName } from '../../../src/domain/scripture/book-names';
import { bookById, BOOKS, type Book } from '../../../src/domain/scripture/books';
import { formatCitation, parseCitation } from '../../../src/domain/scripture/citation';
import { pointAt, type CitationRange } from '../../../src/domain/scripture/citation-range';
import { modernVerseCount } from '../../../src/domain/scripture/verse-map';
import { BREAKS } from './breaks';

/** What a day never divides: a modern chapter, or part of a very long one. */
export type Portion = CitationRange;

const portion = (bookId: number, chapter: number, first?: number, last?: number): Portion => ({
  bookId,
  from: pointAt(chapter, first),
  to: pointAt(chapter, last),
});

function wholeBook({ id }: Book): CitationRange {
  let last = 1;
  while (modernVerseCount(id, last + 1) > 0) last++;
  return { bookId: id, from: pointAt(1), to: pointAt(last) };
}

/** Reads "Ruth", "Genesis to Ruth" or a citation. Esther's name alone leaves out chapters A-F. */
export function parseBooks(text: string): readonly CitationRange[] | null {
  const [first, last] = [0, -1].map((end) => bookByName(text.split(' to ').at(end)!));
  if (!first || !last) return parseCitation(text);
  return first.id <= last.id ? BOOKS.slice(first.id - 1, last.id).map(wholeBook) : null;
}

export function portionsOf(ranges: readonly CitationRange[]): Portion[] {
  const breaks = BREAKS.flatMap((citation) => parseCitation(citation)!);
  return ranges.flatMap(({ bookId, from, to }) => {
    const portions: Portion[] = [];
    for (let chapter = from.chapter; chapter <= to.chapter; chapter++) {
      let first = (chapter === from.chapter && from.verse) || 1;
      const last = (chapter === to.chapter && to.verse) || modernVerseCount(bookId, chapter);
      for (const each of breaks) {
        const verse = each.bookId === bookId && each.from.chapter === chapter && each.from.verse;
        if (!verse || verse <= first || verse > last) continue;
        portions.push(portion(bookId, chapter, first, verse - 1));
        first = verse;
      }
      portions.push(portion(bookId, chapter, first, last));
    }
    return portions;
  });
}

function join(ranges: CitationRange[], follows: (a: CitationRange, b: CitationRange) => boolean) {
  const joined: CitationRange[] = [];
  for (const range of ranges) {
    const last = joined.at(-1);
    if (last?.bookId === range.bookId && follows(last, range)) last.to = range.to;
    else joined.push({ ...range });
  }
  return joined;
}

/** A book of one chapter keeps its verses, since "Jude 1" would mean the first of them. */
function withoutVerses(range: CitationRange): CitationRange {
  const { bookId, from, to } = range;
  const whole = from.verse === 1 && to.verse === modernVerseCount(bookId, to.chapter);
  return whole && bookById(bookId).chapterCount > 1 ? portion(bookId, from.chapter) : range;
}

/** The shortest citations of these portions, one for each book: "Genesis 22-23; 24:1-27". */
export function citePortions(portions: Portion[]): string[] {
  const chapters = join(
    portions,
    ({ to }, { from }) => to.chapter === from.chapter && to.verse! + 1 === from.verse,
  ).map(withoutVerses);
  const ranges = join(
    chapters,
    ({ to }, { from }) => !to.verse && !from.verse && to.chapter + 1 === from.chapter,
  );
  return [...Map.groupBy(ranges, ({ bookId }) => bookId).values()].map(formatCitation);
}
