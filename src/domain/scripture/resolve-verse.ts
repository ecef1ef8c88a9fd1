import { bookById } from './books';
import type { CitationPoint, CitationRange } from './citation-range';
import { douayVerses } from './douay-verses';
import { splitVerseKey, verseKey, type VerseAddress, type VerseKey } from './verse-key';
import { hasMark, toDouay, toModern } from './verse-map';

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

function neighbour(key: VerseKey, step: -1 | 1): VerseKey {
  const { bookId, chapter } = splitVerseKey(key);
  const near = [chapter - 1, chapter, chapter + 1].flatMap((each) => douayVerses(bookId, each));
  return near[near.indexOf(key) + step] ?? key;
}

/** The Douay verses that hold as much of one modern verse as `range` cites. */
export function resolveVerse(address: VerseAddress, range: CitationRange): VerseKey[] {
  const keys = [...toDouay(address)];
  if (keys.length === 0) return byOlderChapters(address);
  if (range.from.verse === null) return keys;

  const partsAt = ({ chapter, verse, part }: CitationPoint) =>
    chapter === address.chapter && verse === address.verse ? part : '';
  const firstPart = partsAt(range.from).slice(0, 1) || 'a';
  const lastPart = partsAt(range.to).slice(-1) || 'z';

  const breakPart = ['b', 'c'].find((part) => hasMark(address, `|${part}`));
  if (breakPart && firstPart >= breakPart) return keys.slice(1);
  if (breakPart && lastPart < breakPart) return keys.slice(0, 1);
  if (firstPart === 'a' && hasMark(address, '<')) keys.unshift(neighbour(Math.min(...keys), -1));
  if (lastPart !== 'a' && hasMark(address, '>')) keys.push(neighbour(Math.max(...keys), 1));
  return keys;
}
