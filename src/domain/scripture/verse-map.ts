import { bookById, type Book } from './books';
import { chapterNumber } from './citation-range';
import { douayVersesOfBook } from './douay-verses';
import { splitVerseKey, verseKey, type VerseAddress, type VerseKey } from './verse-key';
import { VERSE_RULES } from './verse-rules';

interface BookMap {
  /** By modern chapter, then by verse. */
  toDouay: Map<number, VerseKey[][]>;
  toModern: Map<VerseKey, VerseAddress[]>;
  marks: Set<string>;
}

type Link = [modern: VerseAddress, douay: VerseKey];

/** "3:19-24" */
function expand(bookId: number, span: string): VerseAddress[] {
  const [label = '', first, last = first] = span.split(/[:-]/);
  return Array.from({ length: Number(last) - Number(first) + 1 }, (_, index) => ({
    bookId,
    chapter: chapterNumber(label),
    verse: Number(first) + index,
  }));
}

function linksOfRule(bookId: number, rule: string): Link[] {
  const [modern = [], douay = []] = rule.split('=').map((span) => expand(bookId, span));
  const keys = douay.map(({ chapter, verse }) => verseKey(bookId, chapter, verse));
  return modern.flatMap((address, index) => {
    const linked = modern.length === keys.length ? keys.slice(index, index + 1) : keys;
    return linked.map((key): Link => [address, key]);
  });
}

function defaultLink(book: Book, key: VerseKey): Link {
  const address = splitVerseKey(key);
  const oneBehind = book.slug === 'psalms' && address.chapter >= 10 && address.chapter <= 146;
  return [oneBehind ? { ...address, chapter: address.chapter + 1 } : address, key];
}

function buildMap(book: Book): BookMap {
  const rules = VERSE_RULES[book.slug]?.match(/\S+/g) ?? [];
  const ruled = rules.flatMap((rule) => (rule.includes('=') ? linksOfRule(book.id, rule) : []));
  const ruledKeys = new Set(ruled.map(([, key]) => key));
  const others = douayVersesOfBook(book.id)
    .filter((key) => !ruledKeys.has(key))
    .map((key) => defaultLink(book, key));

  const marks = new Set(rules.filter((rule) => !rule.includes('=')));
  const map: BookMap = { toDouay: new Map(), toModern: new Map(), marks };
  for (const [address, key] of ruled.concat(others)) {
    const verses = map.toDouay.get(address.chapter) ?? [];
    (verses[address.verse] ??= []).push(key);
    map.toDouay.set(address.chapter, verses);
    map.toModern.set(key, [...(map.toModern.get(key) ?? []), address]);
  }
  return map;
}

// A book's rules are expanded when it is first cited.
const maps: BookMap[] = [];
const mapOf = (bookId: number) => (maps[bookId] ??= buildMap(bookById(bookId)));

/** 0 where modern Bibles have no such chapter. */
export const modernVerseCount = (bookId: number, chapter: number): number =>
  (mapOf(bookId).toDouay.get(chapter)?.length ?? 1) - 1;

/** The Douay verses that answer to a modern verse; none if it does not exist. */
export const toDouay = ({ bookId, chapter, verse }: VerseAddress): readonly VerseKey[] =>
  mapOf(bookId).toDouay.get(chapter)?.[verse] ?? [];

/** The modern verses that answer to a Douay verse; none if it does not exist. */
export const toModern = (key: VerseKey): readonly VerseAddress[] =>
  mapOf(splitVerseKey(key).bookId).toModern.get(key) ?? [];

/** Whether the rules mark a modern verse with `<`, `>` or a break such as `|b`. */
export const hasMark = ({ bookId, chapter, verse }: VerseAddress, mark: string): boolean =>
  mapOf(bookId).marks.has(`${chapter}:${verse}${mark}`);
