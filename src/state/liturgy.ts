import { readLiturgicalDay } from '../data/calendar/days';
import { readMasses } from '../data/calendar/masses';
import { addDays, type Day } from '../domain/day';
import { isSaturdayEvening } from '../domain/liturgy/sunday-eve';
import { api, fromContent } from './api';
import { useAppSelector, useSetting } from './hooks';
import { session } from './session';

const { selectToday, selectWallClock } = session.selectors;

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

export const useIsSaturdayEvening = () =>
  useAppSelector((state) => isSaturdayEvening(selectToday(state), selectWallClock(state)));

/** Tomorrow, while this evening's Mass is Sunday's. Easter's eve has the Vigil instead. */
export function useAnticipatedSunday(): Day | null {
  const today = useAppSelector(selectToday);
  const kept = useLiturgicalDay(today).currentData;
  return useIsSaturdayEvening() && kept && kept.season !== 'triduum' ? addDays(today, 1) : null;
}

/** The date from midnight to midnight, whenever the person's own day ends. */
export const useCivilDay = (): Day =>
  useAppSelector((state) => selectWallClock(state).slice(0, 10));
