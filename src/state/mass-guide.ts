import { useState } from 'react';

import { isMassLogged, readMassGuide } from '../data/guides/mass';
import type { Day } from '../domain/day';
import { dayOfMass } from '../domain/mass/celebrations';
import { api, fromContent, fromUser } from './api';
import { useAppSelector, useSetting, useToday } from './hooks';
import { session } from './session';

const { selectToday, selectWallClock } = session.selectors;

const massGuideApi = api.injectEndpoints({
  endpoints: (build) => ({
    massGuide: build.query({ queryFn: fromContent(readMassGuide) }),
    isMassLogged: build.query({ queryFn: fromUser(isMassLogged), providesTags: ['Log'] }),
  }),
});

export const { useIsMassLoggedQuery } = massGuideApi;

export const useMassGuide = (day: Day) =>
  massGuideApi.useMassGuideQuery({ day, choice: useSetting('calendar') });

export function useDayOfMass(): Day {
  const [shown, show] = useState(useToday());
  const day = useAppSelector((state) =>
    dayOfMass(shown, selectToday(state), selectWallClock(state)),
  );
  if (day !== shown) show(day);
  return day;
}
