import * as v from 'valibot';

import { isDay, type Day } from '../day';
import { BOOKS } from '../scripture/books';
import { douayVerses } from '../scripture/douay-verses';
import { splitVerseKey } from '../scripture/verse-key';

// A message here ends the sentence "habitCheck, row 3: day …".

// Screens walk from a record's day to today, which a date in the year 1 would make endless.
const isLikelyDay = (value: unknown) => isDay(value) && value >= '1900' && value < '2200';

const TIME_WITH_ZONE = /^.{10}T\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

function isVerse(key: number) {
  const { bookId, chapter } = splitVerseKey(key);
  return BOOKS[bookId - 1] !== undefined && douayVerses(bookId, chapter).includes(key);
}

export const day = v.custom<Day>(isLikelyDay, 'is not a real date');

export const instant = v.pipe(
  v.string(),
  // RFC 3339 allows a space for the T and ISO 8601 a zone with no colon, but `Date` need not.
  v.transform((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')),
  v.check(
    (value) =>
      TIME_WITH_ZONE.test(value) &&
      isLikelyDay(value.slice(0, 10)) &&
      !Number.isNaN(Date.parse(value)),
    'is not a real date and time with its zone',
  ),
  v.transform((value) => new Date(value).toISOString()),
);

/** Ids become parts of addresses. */
export const id = v.pipe(v.string(), v.regex(/^[\w-][\w .:-]{0,199}$/, 'is not an id'));

export const flag = v.picklist([0, 1], 'is neither 0 nor 1');

export function whole(least: number, most = 1e9) {
  const message = `is not a whole number from ${least} to ${most}`;
  return v.custom<number>(
    (value) => Number.isInteger(value) && Number(value) >= least && Number(value) <= most,
    message,
  );
}

export const verseKey = v.pipe(v.number(), v.check(isVerse, 'is not a verse of the Bible'));
