import type { Day, DaySpan } from '../day';

/** The dates for which the calendar is computed. */
export const CALENDAR_SPAN: DaySpan = { first: '2020-01-01', last: '2075-12-31' };

export const isInCalendar = (day: Day) => day >= CALENDAR_SPAN.first && day <= CALENDAR_SPAN.last;
