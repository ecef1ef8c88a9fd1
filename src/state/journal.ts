import { deleteJournalEntry, readJournalEntry, saveJournalEntry } from '../data/journal/entries';
import { readJournalPage, type JournalCursor, type JournalPage } from '../data/journal/pages';
import type { JournalDraft } from '../domain/journal/journal-entry';
import { api, fromUser, inTransaction } from './api';

export const journalApi = api.injectEndpoints({
  endpoints: (build) => ({
    journal: build.infiniteQuery<JournalPage, string, JournalCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      queryFn: fromUser((user, page: { queryArg: string; pageParam: JournalCursor | null }) =>
        readJournalPage(user, page.queryArg, page.pageParam),
      ),
      providesTags: ['Journal'],
      keepUnusedDataFor: 0,
    }),
    journalEntry: build.query({
      queryFn: fromUser(readJournalEntry),
      providesTags: ['Journal'],
      // An editor that began from an old copy would write it back.
      keepUnusedDataFor: 0,
    }),
    saveJournalEntry: build.mutation<void, JournalDraft & { id: string }>({
      // Naming the field leaves a failure to the editor, which shows it once through all its retries.
      async queryFn(entry, queryApi) {
        const result = await inTransaction(saveJournalEntry)(entry, queryApi);
        return 'error' in result ? { error: { ...result.error, field: 'bodyHtml' } } : result;
      },
      invalidatesTags: ['Journal'],
    }),
    deleteJournalEntry: build.mutation({
      queryFn: inTransaction(deleteJournalEntry),
      invalidatesTags: ['Journal'],
    }),
  }),
});

export const {
  useJournalInfiniteQuery,
  useJournalEntryQuery,
  useSaveJournalEntryMutation,
  useDeleteJournalEntryMutation,
} = journalApi;
