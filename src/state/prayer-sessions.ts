import { logPrayer } from '../data/prayer/sessions';
import { api, inTransaction } from './api';

export const prayerSessionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    logPrayer: build.mutation({ queryFn: inTransaction(logPrayer), invalidatesTags: ['Activity'] }),
  }),
});

export const { useLogPrayerMutation } = prayerSessionsApi;
