import { listMysteries, readChaplet, readDevotion } from '../data/prayer/devotions';
import { listFavourites, setFavourite } from '../data/prayer/favourites';
import { findPrayers, readPrayerOfDay } from '../data/prayer/prayers';
import { api, fromContent, fromUser, inTransaction } from './api';
import { useSetting, useToday } from './hooks';

export const prayersApi = api.injectEndpoints({
  endpoints: (build) => ({
    prayers: build.query({ queryFn: fromContent(findPrayers) }),
    prayer: build.query({ queryFn: fromContent(readPrayerOfDay) }),
    chaplet: build.query({ queryFn: fromContent(readChaplet) }),
    mysteries: build.query({ queryFn: fromContent(listMysteries) }),
    beadDevotion: build.query({ queryFn: fromContent(readDevotion) }),
    favouritePrayers: build.query({ queryFn: fromUser(listFavourites), providesTags: ['Prayer'] }),
    setFavouritePrayer: build.mutation({
      queryFn: inTransaction(setFavourite),
      invalidatesTags: ['Prayer'],
    }),
  }),
});

export const {
  usePrayersQuery,
  useChapletQuery,
  useMysteriesQuery,
  useBeadDevotionQuery,
  useFavouritePrayersQuery,
  useSetFavouritePrayerMutation,
} = prayersApi;

/** As it is said today. The data is null if there is no such prayer. */
export const usePrayer = (id: string) =>
  prayersApi.usePrayerQuery({ id, day: useToday(), choice: useSetting('calendar') });
