import {
  listService,
  readLogEntry,
  readLogPage,
  type LogCursor,
  type LogPage,
} from '../data/log/entries';
import { deleteLogEntry, saveLogEntry } from '../data/log/write-entry';
import { api, fromUser, inTransaction } from './api';

const CHANGED = ['Log', 'Sacraments', 'Activity'] as const;

export const logApi = api.injectEndpoints({
  endpoints: (build) => ({
    log: build.infiniteQuery<LogPage, void, LogCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      queryFn: fromUser((user, { pageParam }: { pageParam: LogCursor | null }) =>
        readLogPage(user, pageParam),
      ),
      providesTags: ['Log'],
      keepUnusedDataFor: 0,
    }),
    logEntry: build.query({
      queryFn: fromUser(readLogEntry),
      providesTags: ['Log'],
      keepUnusedDataFor: 0,
    }),
    serviceEntries: build.query({ queryFn: fromUser(listService), providesTags: ['Log'] }),
    saveLogEntry: build.mutation({
      queryFn: inTransaction(saveLogEntry),
      invalidatesTags: CHANGED,
    }),
    deleteLogEntry: build.mutation({
      queryFn: inTransaction(deleteLogEntry),
      invalidatesTags: CHANGED,
    }),
  }),
});

export const {
  useLogInfiniteQuery,
  useLogEntryQuery,
  useServiceEntriesQuery,
  useSaveLogEntryMutation,
  useDeleteLogEntryMutation,
} = logApi;
