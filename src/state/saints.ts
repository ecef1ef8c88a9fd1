import { readSaintsOfDay } from '../data/library/saints';
import type { Day } from '../domain/day';
import { api, fromContent } from './api';
import { useSetting } from './hooks';

const saintsApi = api.injectEndpoints({
  endpoints: (build) => ({
    saintsOfDay: build.query({ queryFn: fromContent(readSaintsOfDay) }),
  }),
});

/** Under the person's calendar. */
export const useSaintsOfDay = (day: Day) =>
  saintsApi.useSaintsOfDayQuery({ day, choice: useSetting('calendar') });
