import { findDevotions } from '../data/novenas/catalogue';
import { listStartingSoon } from '../data/novenas/feasts';
import { listRecordedNovenas } from '../data/novenas/runs';
import { api, fromContent, fromUser } from './api';
import { useSetting, useToday } from './hooks';

const devotionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    devotions: build.query({ queryFn: fromContent(findDevotions) }),
    novenasStartingSoon: build.query({ queryFn: fromContent(listStartingSoon) }),
    recordedNovenas: build.query({
      queryFn: fromUser(listRecordedNovenas),
      providesTags: ['Novenas'],
    }),
  }),
});

export const { useDevotionsQuery, useRecordedNovenasQuery } = devotionsApi;

export const useNovenasStartingSoon = () =>
  devotionsApi.useNovenasStartingSoonQuery({ today: useToday(), choice: useSetting('calendar') });
