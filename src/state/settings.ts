import { finishOnboarding } from '../data/onboarding';
import { writeSettings } from '../data/settings';
import { api, inTransaction } from './api';
import { session } from './session';

const { settingsChanged } = session.actions;

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeSettings: build.mutation({
      queryFn: inTransaction(writeSettings),
      onQueryStarted: (changes, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => void dispatch(settingsChanged(changes)),
          () => {},
        ),
    }),
    finishOnboarding: build.mutation({
      queryFn: inTransaction(finishOnboarding),
      invalidatesTags: ['Habits'],
      onQueryStarted: ({ calendar }, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => void dispatch(settingsChanged({ onboarded: true, calendar })),
          () => {},
        ),
    }),
  }),
});

export const { useChangeSettingsMutation, useFinishOnboardingMutation } = settingsApi;
