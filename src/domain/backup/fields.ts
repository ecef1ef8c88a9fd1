import * as v from 'valibot';

import { isVerse } from '../bible/addresses';
import type { Day } from '../day';
import { isRecordDay } from '../record-day';

// A message here ends the sentence "habitCheck, row 3: day …".

const TIME_WITH_ZONE = /^.{10}T\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

export const day = v.custom<Day>(isRecordDay, 'is not a real date');

export const instant = v.pipe(
  v.string(),
  // RFC 3339 allows a space for the T and ISO 8601 a zone with no colon, but `Date` need not.
  v.transform((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')),
  v.check(
    (value) =>
      TIME_WITH_ZONE.test(value) &&
      isRecordDay(value.slice(0, 10)) &&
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
