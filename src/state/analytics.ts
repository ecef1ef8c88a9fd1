import { readCelebrations, readSeason } from '../data/analytics/calendar';
import { readReport } from '../data/analytics/report';
import { api, fromContent, fromUser } from './api';

export const analyticsApi = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.query({
      queryFn: fromUser(readReport),
      providesTags: ['Activity', 'Habits', 'Bible', 'Log', 'Sacraments'],
    }),
    seasonPeriod: build.query({ queryFn: fromContent(readSeason) }),
    heatMapCelebrations: build.query({ queryFn: fromContent(readCelebrations) }),
  }),
});

export const { useReportQuery, useSeasonPeriodQuery, useHeatMapCelebrationsQuery } = analyticsApi;
