import * as v from 'valibot';

import { isDay, type Day } from './day';

// Screens walk from a record's day to today, which a date in the year 1 would make endless.
const FIRST_YEAR = '1900';

/** A day that a record may have. It may lie ahead of today, as after a flight west. */
export const isRecordDay = (value: unknown) =>
  isDay(value) && value >= FIRST_YEAR && value < '2200';

/** A day that a person may choose for a record. */
export const pastDaySchema = (latestDay: Day) =>
  v.pipe(
    v.custom<Day>(isDay, 'Choose a date.'),
    v.minValue(FIRST_YEAR, `The date cannot be before ${FIRST_YEAR}.`),
    v.maxValue(latestDay, 'The date cannot be in the future.'),
  );
