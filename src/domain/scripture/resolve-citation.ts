import { bookById } from './books';
import { pointAt, type Citation, type CitationRange } from './citation-range';
import { formatCitation, formatDouayCitation } from './format-citation';
import type { Passage } from './passage';
import { splitVerseKey, verseKey, type VerseAddress, type VerseKey } from './verse-key';
import { douayVerses } from './douay-verses';
import { modernVerseCount, toDouay, toModern } from './verse-map';
import { APPROXIMATE_BOOKS } from './verse-rules';

export interface Resolution extends Omit<Passage, 'citation' | 'verses'> {
  /** Each once, in the cited order. */
  keys: VerseKey[];
}

/**
 * Many Bibles still end chapters where the Douay does. Such numbers (Joel 2:28, Malachi 4:2) are
 * unused in the lectionary's numbering, so they can only mean the Douay's verse.
 */
function byOlderChapters({ bookId, chapter, verse }: VerseAddress): VerseKey[] {
  const { slug, chapterCount } = bookById(bookId);
  if (slug === 'psalms' || chapter > chapterCount) return [];
  const key = verseKey(bookId, chapter, verse);
  return toModern(key).some((modern) => modern.chapter !== chapter) ? [key] : [];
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

function resolveRange({ bookId, from, to }: CitationRange) {
  const keys: VerseKey[] = [];
  const missing: CitationRange[] = [];
  let renumbered = false;
  for (let chapter = from.chapter; chapter <= to.chapter; chapter++) {
    const count = modernVerseCount(bookId, chapter) || douayVerses(bookId, chapter).length;
    const first = (chapter === from.chapter && from.verse) || 1;
    const last = (chapter === to.chapter && to.verse) || (count && Math.max(count, first));
    if (last === 0) append(missing, bookId, chapter, null);
    for (let verse = first; verse <= last; verse++) {
      const address = { bookId, chapter, verse };
      const mapped = toDouay(address);
      const found = mapped.length > 0 ? mapped : byOlderChapters(address);
      if (found.length === 0) append(missing, bookId, chapter, verse);
      const sameNumber = verseKey(bookId, chapter, verse);
      renumbered ||= found.some((key) => key !== sameNumber);
      keys.push(...found);
    }
  }
  return { book: bookById(bookId), keys, missing, renumbered };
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
