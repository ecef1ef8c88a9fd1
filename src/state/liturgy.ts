import { readLiturgicalDay } from '../data/calendar/days';
import { readMasses } from '../data/calendar/masses';
import type { Day } from '../domain/day';
import { api, fromContent } from './api';
import { useSetting } from './hooks';

const { useLiturgicalDayQuery, useMassesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    liturgicalDay: build.query({ queryFn: fromContent(readLiturgicalDay) }),
    masses: build.query({ queryFn: fromContent(readMasses) }),
  }),
});

/** Under the person's calendar. The data is null outside the calendar's years. */
export const useLiturgicalDay = (day: Day) =>
  useLiturgicalDayQuery({ day, choice: useSetting('calendar') });

export const useMasses = (day: Day) => useMassesQuery({ day, choice: useSetting('calendar') });
