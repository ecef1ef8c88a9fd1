import { bookById } from './books';
import { pointAt, type Citation, type CitationRange } from './citation-range';
import { douayVerses } from './douay-verses';
import { formatCitation, formatDouayCitation } from './format-citation';
import type { Passage } from './passage';
import { resolveVerse } from './resolve-verse';
import { splitVerseKey, verseKey, type VerseKey } from './verse-key';
import { modernVerseCount } from './verse-map';
import { APPROXIMATE_BOOKS } from './verse-rules';

export interface Resolution extends Omit<Passage, 'citation' | 'verses'> {
  /** Each once, in the cited order. */
  keys: VerseKey[];
}

/** Adds a verse, or a whole chapter, lengthening the last range where it follows on. */
function append(ranges: CitationRange[], bookId: number, chapter: number, verse: number | null) {
  const point = pointAt(chapter, verse);
  const before = verse === null ? pointAt(chapter - 1) : pointAt(chapter, verse - 1);
  const last = ranges.at(-1);
  const follows =
    last?.bookId === bookId && last.to.chapter === before.chapter && last.to.verse === before.verse;
  if (follows) last.to = point;
  else ranges.push({ bookId, from: point, to: point });
}

function resolveRange(range: CitationRange) {
  const { bookId, from, to } = range;
  const keys: VerseKey[] = [];
  const sameNumbers = new Set<VerseKey>();
  const missing: CitationRange[] = [];
  for (let chapter = from.chapter; chapter <= to.chapter; chapter++) {
    const count = modernVerseCount(bookId, chapter) || douayVerses(bookId, chapter).length;
    const first = (chapter === from.chapter && from.verse) || 0;
    const last = (chapter === to.chapter && to.verse) || Math.max(count, first);
    if (last === 0) append(missing, bookId, chapter, null);
    for (let verse = first; verse <= last; verse++) {
      const found = resolveVerse({ bookId, chapter, verse }, range);
      if (found.length > 0) sameNumbers.add(verseKey(bookId, chapter, verse));
      else if (verse > 0) append(missing, bookId, chapter, verse);
      keys.push(...found);
    }
  }
  const renumbered =
    keys.some((key) => !sameNumbers.has(key)) || new Set(keys).size !== sameNumbers.size;
  return { book: bookById(bookId), keys: keys.sort((a, b) => a - b), missing, renumbered };
}

function citeInDouay(keys: VerseKey[]): string {
  const ranges: CitationRange[] = [];
  for (const { bookId, chapter, verse } of keys.map(splitVerseKey)) {
    append(ranges, bookId, chapter, verse);
  }
  return formatDouayCitation(ranges);
}

/** The Douay verses that a citation means. It needs no database. */
export function resolveCitation(citation: Citation): Resolution {
  const ranges = citation.map(resolveRange);
  const found = ranges.filter(({ keys }) => keys.length > 0);
  const keys = [...new Set(found.flatMap((range) => range.keys))];
  const missing = ranges.flatMap((range) => range.missing);
  const differs = found.some(({ book, renumbered }) => renumbered || book.name !== book.douayName);
  return {
    keys,
    unavailable: [...new Set(missing.map((range) => formatCitation([range])))],
    douayCitation: differs ? citeInDouay(keys) : null,
    approximate: found.some(({ book }) => APPROXIMATE_BOOKS.includes(book.slug)),
  };
}
