import { finishDevotion, forgetPlace, readPlace, savePlace } from '../data/prayer/places';
import { listUnfinished } from '../data/prayer/unfinished';
import { api, fromUser, inTransaction, withContext } from './api';

export const prayerPlacesApi = api.injectEndpoints({
  endpoints: (build) => ({
    unfinishedPrayers: build.query({
      queryFn: withContext(async ({ user, content }) => listUnfinished(await user(), content)),
      providesTags: ['Prayer'],
    }),
    /** Read once by the player as it opens, so a kept answer would be out of date. */
    prayerPlace: build.query({ queryFn: fromUser(readPlace), keepUnusedDataFor: 0 }),
    /** Invalidates nothing, so that a bead costs one write. The player does that on leaving. */
    savePrayerPlace: build.mutation({ queryFn: inTransaction(savePlace) }),
    forgetPrayerPlace: build.mutation({
      queryFn: inTransaction(forgetPlace),
      invalidatesTags: ['Prayer'],
    }),
    finishDevotion: build.mutation({
      queryFn: inTransaction(finishDevotion),
      invalidatesTags: ['Prayer', 'Activity'],
    }),
  }),
});

export const {
  useUnfinishedPrayersQuery,
  usePrayerPlaceQuery,
  useForgetPrayerPlaceMutation,
  useFinishDevotionMutation,
} = prayerPlacesApi;
