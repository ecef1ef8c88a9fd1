import { readBookIntroduction, readChapterSummary } from '../data/commentary/introductions';
import { readNotes } from '../data/commentary/notes';
import { api, fromContent } from './api';

export const { useNotesQuery, useBookIntroductionQuery, useChapterSummaryQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      notes: build.query({ queryFn: fromContent(readNotes) }),
      bookIntroduction: build.query({ queryFn: fromContent(readBookIntroduction) }),
      chapterSummary: build.query({ queryFn: fromContent(readChapterSummary) }),
    }),
  });
