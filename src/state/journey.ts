import {
  finishEpisode,
  listEpisodes,
  listEpisodesDone,
  unmarkEpisode,
} from '../data/journey/episodes';
import { api, inTransaction, withContext } from './api';

export const journeyApi = api.injectEndpoints({
  endpoints: (build) => ({
    narrativeJourney: build.query({
      queryFn: withContext(async ({ content, user }) => ({
        episodes: await listEpisodes(await content()),
        doneIds: await listEpisodesDone(await user()),
      })),
      providesTags: ['Journey'],
    }),
    finishEpisode: build.mutation({
      queryFn: inTransaction(finishEpisode),
      invalidatesTags: ['Journey', 'Activity'],
    }),
    unmarkEpisode: build.mutation({
      queryFn: inTransaction(unmarkEpisode),
      invalidatesTags: ['Journey', 'Activity'],
    }),
  }),
});

export const { useNarrativeJourneyQuery, useFinishEpisodeMutation, useUnmarkEpisodeMutation } =
  journeyApi;
