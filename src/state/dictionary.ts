import { listTerms, readTerm, readTermOfDay } from '../data/library/dictionary';
import { findTerms } from '../data/library/find';
import { api, fromContent } from './api';

export const { useTermsQuery, useTermQuery, useFoundTermsQuery, useTermOfDayQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      terms: build.query({ queryFn: fromContent(listTerms) }),
      term: build.query({ queryFn: fromContent(readTerm) }),
      foundTerms: build.query({ queryFn: fromContent(findTerms) }),
      termOfDay: build.query({ queryFn: fromContent(readTermOfDay) }),
    }),
  });
