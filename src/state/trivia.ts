import {
  drawQuiz,
  listAttempts,
  markSeen,
  readQuestions,
  saveAttempt,
} from '../data/library/trivia';
import { api, fromContent, fromUser, inTransaction, withContext } from './api';

export const triviaApi = api.injectEndpoints({
  endpoints: (build) => ({
    // It writes nothing, but no two draws are alike, so none may be cached.
    drawQuiz: build.mutation({
      queryFn: withContext(async ({ content, user }, wish: Parameters<typeof drawQuiz>[2]) =>
        drawQuiz(await content(), await user(), wish),
      ),
    }),
    questions: build.query({ queryFn: fromContent(readQuestions) }),
    markQuestionSeen: build.mutation({ queryFn: inTransaction(markSeen) }),
    attempts: build.query({ queryFn: fromUser(listAttempts), providesTags: ['Trivia'] }),
    saveAttempt: build.mutation({
      queryFn: inTransaction(saveAttempt),
      invalidatesTags: ['Trivia'],
    }),
  }),
});

export const {
  useDrawQuizMutation,
  useQuestionsQuery,
  useMarkQuestionSeenMutation,
  useAttemptsQuery,
  useSaveAttemptMutation,
} = triviaApi;
