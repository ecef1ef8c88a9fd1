import { listActiveRuns, nameRuns } from '../data/novenas/runs';
import { api, withContext } from './api';

/** Apart from the other novena endpoints, since Today loads it at start. */
export const novenasUnderWayApi = api.injectEndpoints({
  endpoints: (build) => ({
    novenasUnderWay: build.query({
      queryFn: withContext(async ({ content, user }) => {
        const runs = await listActiveRuns(await user());
        return runs.length > 0 ? nameRuns(await content(), runs) : [];
      }),
      providesTags: ['Novenas'],
    }),
  }),
});

export const { useNovenasUnderWayQuery } = novenasUnderWayApi;
