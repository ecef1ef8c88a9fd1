import type { DaySpan } from '../day';

/** The dates for which the calendar is computed. */
export const CALENDAR_SPAN: DaySpan = { first: '2020-01-01', last: '2075-12-31' };
