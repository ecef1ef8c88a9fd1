import type { Dispatch } from '@reduxjs/toolkit';

import { listCategories, listGuidance } from '../data/guides/guides';
import {
  finishConfession,
  listConfessions,
  readLastConfession,
  removeConfession,
  saveConfession,
} from '../data/mercy/confessions';
import {
  eraseExamination,
  readSavedExamination,
  saveExamination,
} from '../data/mercy/saved-examination';
import type { Confession } from '../domain/mercy/confession';
import { keepingOf, toggled, toggleState, type StateOfLife } from '../domain/mercy/examination';
import { api, fromContent, fromUser, inTransaction } from './api';
import { examination } from './examination';
import { useAppDispatch, useAppSelector } from './hooks';

/** If the write fails, the marks stay on screen, so that nothing seems erased that is not. */
const forgetOnceErased = (
  _arg: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<unknown> },
) =>
  queryFulfilled.then(
    () => void dispatch(examination.actions.forgotten()),
    () => {},
  );

export const mercyApi = api.injectEndpoints({
  endpoints: (build) => ({
    examinationCategories: build.query({ queryFn: fromContent(listCategories) }),
    confessionGuidance: build.query({ queryFn: fromContent(listGuidance) }),
    savedExamination: build.query({
      queryFn: fromUser(readSavedExamination),
      providesTags: ['Examination'],
      keepUnusedDataFor: 0,
    }),
    saveExamination: build.mutation({
      queryFn: inTransaction(saveExamination),
      invalidatesTags: ['Examination'],
    }),
    clearExamination: build.mutation<void, void>({
      queryFn: inTransaction(eraseExamination),
      invalidatesTags: ['Examination'],
      onQueryStarted: forgetOnceErased,
    }),
    confessions: build.query({ queryFn: fromUser(listConfessions), providesTags: ['Sacraments'] }),
    lastConfession: build.query({
      queryFn: fromUser(readLastConfession),
      providesTags: ['Sacraments'],
    }),
    finishConfession: build.mutation<void, Confession>({
      queryFn: inTransaction(finishConfession),
      invalidatesTags: ['Sacraments', 'Activity', 'Examination'],
      onQueryStarted: forgetOnceErased,
    }),
    saveConfession: build.mutation({
      queryFn: inTransaction(saveConfession),
      invalidatesTags: ['Sacraments', 'Activity'],
    }),
    removeConfession: build.mutation({
      queryFn: inTransaction(removeConfession),
      invalidatesTags: ['Sacraments', 'Activity'],
    }),
  }),
});

export const {
  useExaminationCategoriesQuery,
  useConfessionGuidanceQuery,
  useSavedExaminationQuery,
  useClearExaminationMutation,
  useConfessionsQuery,
  useLastConfessionQuery,
  useFinishConfessionMutation,
  useSaveConfessionMutation,
  useRemoveConfessionMutation,
} = mercyApi;

export function useExamination() {
  const dispatch = useAppDispatch();
  const saved = useSavedExaminationQuery().currentData ?? [];
  const held = useAppSelector(examination.selectSlice);
  const marked = held.marked ?? saved;
  const { changed } = examination.actions;
  return {
    marked,
    states: held.states,
    keeping: keepingOf(marked, saved),
    // Untracked, since a mutation's hook would hold on to the ticks after they were erased.
    save: () => dispatch(mercyApi.endpoints.saveExamination.initiate(marked, { track: false })),
    toggle: (promptId: string) => dispatch(changed({ marked: toggled(marked, promptId) })),
    toggleState: (state: StateOfLife) =>
      dispatch(changed({ states: toggleState(held.states, state) })),
  };
}
