import { findSaints } from '../data/library/find';
import { listSaints, readSaint, readSaintsOfDay } from '../data/library/saints';
import type { Day } from '../domain/day';
import { api, fromContent } from './api';
import { useSetting } from './hooks';

const saintsApi = api.injectEndpoints({
  endpoints: (build) => ({
    saints: build.query({ queryFn: fromContent(listSaints) }),
    saint: build.query({ queryFn: fromContent(readSaint) }),
    foundSaints: build.query({ queryFn: fromContent(findSaints) }),
    saintsOfDay: build.query({ queryFn: fromContent(readSaintsOfDay) }),
  }),
});

export const { useSaintsQuery, useSaintQuery, useFoundSaintsQuery } = saintsApi;

/** Under the person's calendar. */
export const useSaintsOfDay = (day: Day) =>
  saintsApi.useSaintsOfDayQuery({ day, choice: useSetting('calendar') });
