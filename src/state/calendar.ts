import { readComingFeasts } from '../data/calendar/coming-feasts';
import { readLiturgicalDays } from '../data/calendar/days';
import { addDays, monthSpan, type Day, type Month } from '../domain/day';
import { api, fromContent } from './api';
import { useSetting } from './hooks';

const { useLiturgicalDaysQuery, useComingFeastsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    liturgicalDays: build.query({ queryFn: fromContent(readLiturgicalDays) }),
    comingFeasts: build.query({ queryFn: fromContent(readComingFeasts) }),
  }),
});

/** With the months on either side, so that the last `data` already holds the one turned to. */
export function useDaysAround(month: Month) {
  const { first, last } = monthSpan(month);
  return useLiturgicalDaysQuery({
    first: addDays(first, -31),
    last: addDays(last, 31),
    choice: useSetting('calendar'),
  });
}

export const useComingFeasts = (after: Day) =>
  useComingFeastsQuery({ after, choice: useSetting('calendar') });
