import { markNovenaDay, unmarkNovenaDay } from '../data/novenas/days-done';
import { readNextFeast } from '../data/novenas/feasts';
import { readNovena } from '../data/novenas/novenas';
import { listRunsOf } from '../data/novenas/runs';
import { abandonRun, deleteRun, setIntention, startRun } from '../data/novenas/write-run';
import { api, fromContent, inTransaction, withContext } from './api';
import { useSetting, useToday } from './hooks';

export const novenasApi = api.injectEndpoints({
  endpoints: (build) => ({
    novena: build.query({
      queryFn: withContext(async ({ content, user }, id: string) => {
        const novena = await readNovena(await content(), id);
        return novena && { novena, runs: await listRunsOf(await user(), id) };
      }),
      providesTags: ['Novenas'],
    }),
    novenaFeast: build.query({ queryFn: fromContent(readNextFeast) }),

    startNovena: build.mutation({ queryFn: inTransaction(startRun), invalidatesTags: ['Novenas'] }),
    setNovenaIntention: build.mutation({
      queryFn: inTransaction(setIntention),
      invalidatesTags: ['Novenas'],
    }),
    abandonNovena: build.mutation({
      queryFn: inTransaction(abandonRun),
      invalidatesTags: ['Novenas'],
    }),
    deleteNovenaRun: build.mutation({
      queryFn: inTransaction(deleteRun),
      invalidatesTags: ['Novenas'],
    }),
    markNovenaDay: build.mutation({
      queryFn: inTransaction(markNovenaDay),
      invalidatesTags: ['Novenas', 'Activity'],
    }),
    unmarkNovenaDay: build.mutation({
      queryFn: inTransaction(unmarkNovenaDay),
      invalidatesTags: ['Novenas', 'Activity'],
    }),
  }),
});

export const {
  useNovenaQuery,
  useStartNovenaMutation,
  useSetNovenaIntentionMutation,
  useAbandonNovenaMutation,
  useDeleteNovenaRunMutation,
  useMarkNovenaDayMutation,
  useUnmarkNovenaDayMutation,
} = novenasApi;

/** Under the person's calendar. Nothing while it loads, or if the novena has no feast to come. */
export const useNextFeast = (id: string) =>
  novenasApi.useNovenaFeastQuery({ id, today: useToday(), choice: useSetting('calendar') })
    .currentData;
