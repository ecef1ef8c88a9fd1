import { bookByName } from './book-names';
import { bookById, type Book } from './books';
import {
  chapterNumber,
  isLettered,
  pointAt,
  type Citation,
  type CitationPoint,
  type CitationRange,
} from './citation-range';

const MAX_LENGTH = 1000;
const MAX_CHAPTERS = 200;

const POINT = /^(?:(\d{1,3}|[a-f]):)?(\d{1,3})([a-n]*)$/;
/** A book's name, then numbers or one of Esther's letters. */
const NAMED_ITEM = /^([1-4]?[a-z. ]*?[a-z])(?:[. ]*(\d.*)|[. ]+([a-f](?:[-:.].*)?))$/;

const tidy = (text: string) =>
  text
    .toLowerCase()
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?[-\u2010-\u2015\u2212\ufe58\ufe63\uff0d]+ ?/g, '-')
    .replace(/ ?: ?/g, ':')
    .replace(/,? and |[&+]/g, ',')
    .replace(/^[ ([]+|[ .,;)\]]+$/g, '');

/** A bare number is a verse of `chapter`, or a whole chapter when there is none. */
function parsePoint(text: string, chapter: number | null): CitationPoint | null {
  if (/^[a-f]$/.test(text)) return pointAt(chapterNumber(text));
  const [, label, number, part = ''] = POINT.exec(text.replace(/\. ?/, ':')) ?? [];
  // "16ff" has no definite end, and must not pass for a part of verse 16.
  if (!number || part === 'ff') return null;
  const within = label ? chapterNumber(label) : chapter;
  if (within !== null) return pointAt(within, Number(number), part);
  return part ? null : pointAt(Number(number));
}

function parseRange(text: string, book: Book, chapter: number | null): CitationRange | null {
  const [start = '', end, ...extra] = text.split('-');
  const first = parsePoint(start, chapter ?? (book.chapterCount === 1 ? 1 : null));
  if (!first || extra.length > 0) return null;
  const to = end === undefined ? first : parsePoint(end, first.verse ? first.chapter : null);
  if (!to || (first.verse && !to.verse)) return null;
  const from = first.verse === null && to.verse ? pointAt(first.chapter, 1) : first;

  const possible = (point: CitationPoint) =>
    point.chapter > 0 &&
    point.verse !== 0 &&
    (book.slug === 'esther' || !isLettered(point.chapter));
  const ascends = (to.chapter - from.chapter || (to.verse ?? 0) - (from.verse ?? 0)) >= 0;
  return possible(from) && possible(to) && ascends ? { bookId: book.id, from, to } : null;
}

function parseItem(text: string, previous: CitationRange | undefined, afterComma: boolean) {
  const [, name, numbers, lettered] = NAMED_ITEM.exec(text) ?? [];
  const named = name && bookByName(name);
  if (named) return parseRange(numbers ?? lettered ?? '', named, null);
  if (!previous) return null;
  const chapter = afterComma && previous.to.verse ? previous.to.chapter : null;
  return parseRange(text, bookById(previous.bookId), chapter);
}

/**
 * Reads a citation as the lectionary prints it or a person types it. A comma stays in the
 * chapter and a semicolon leaves it. Whether the verses exist is not asked here.
 */
export function parseCitation(text: string): Citation | null {
  if (text.length > MAX_LENGTH) return null;
  const ranges: CitationRange[] = [];
  for (const segment of tidy(text).split(';')) {
    for (const [index, item] of segment.split(',').entries()) {
      const range = parseItem(item.trim(), ranges.at(-1), index > 0);
      if (!range) return null;
      ranges.push(range);
    }
  }
  const chapters = ranges.reduce((sum, { from, to }) => sum + to.chapter - from.chapter + 1, 0);
  return chapters > MAX_CHAPTERS ? null : ranges;
}
