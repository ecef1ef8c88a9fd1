import {
  countChaptersByBook,
  listChapterReadings,
  listChaptersRead,
  markChapterRead,
  unmarkChapter,
} from '../data/bible/chapters-read';
import { keepPlace, readPlace, turnToChapter } from '../data/bible/reading-place';
import { listMarksIn, listMarksOfKind, setVerseMark } from '../data/bible/verse-marks';
import { readChapter, readVerseTexts } from '../data/bible/verses';
import { api, fromContent, fromUser, inTransaction } from './api';

// The place is saved at every pause in scrolling, which must not have the Atlas counted again.
const PLACE = { type: 'Bible', id: 'place' } as const;
const MARKS = { type: 'Bible', id: 'marks' } as const;

export const bibleApi = api.injectEndpoints({
  endpoints: (build) => ({
    chapterVerses: build.query({ queryFn: fromContent(readChapter) }),
    verseTexts: build.query({ queryFn: fromContent(readVerseTexts) }),

    atlas: build.query({ queryFn: fromUser(countChaptersByBook), providesTags: ['Bible'] }),
    chaptersReadInBook: build.query({
      queryFn: fromUser(listChaptersRead),
      providesTags: ['Bible'],
    }),
    chapterReadings: build.query({
      queryFn: fromUser(listChapterReadings),
      providesTags: ['Bible', 'Activity'],
    }),
    markChapterRead: build.mutation({
      queryFn: inTransaction(markChapterRead),
      invalidatesTags: ['Bible', 'Activity'],
    }),
    unmarkChapter: build.mutation({
      queryFn: inTransaction(unmarkChapter),
      invalidatesTags: ['Bible', 'Activity'],
    }),

    readingPlace: build.query({ queryFn: fromUser(readPlace), providesTags: [PLACE] }),
    keepReadingPlace: build.mutation({ queryFn: fromUser(keepPlace), invalidatesTags: [PLACE] }),
    turnToChapter: build.mutation({
      queryFn: inTransaction(turnToChapter),
      invalidatesTags: [PLACE],
    }),

    marksIn: build.query({ queryFn: fromUser(listMarksIn), providesTags: [MARKS] }),
    marksOfKind: build.query({ queryFn: fromUser(listMarksOfKind), providesTags: [MARKS] }),
    setVerseMark: build.mutation({
      queryFn: inTransaction(setVerseMark),
      invalidatesTags: [MARKS],
    }),
  }),
});

export const {
  useChapterVersesQuery,
  useVerseTextsQuery,
  useAtlasQuery,
  useChaptersReadInBookQuery,
  useChapterReadingsQuery,
  useMarkChapterReadMutation,
  useUnmarkChapterMutation,
  useReadingPlaceQuery,
  useKeepReadingPlaceMutation,
  useTurnToChapterMutation,
  useMarksInQuery,
  useMarksOfKindQuery,
  useSetVerseMarkMutation,
} = bibleApi;
