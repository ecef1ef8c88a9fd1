import { readPassage } from '../data/scripture/passage';
import { api, fromContent } from './api';

export const { usePassageQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    passage: build.query({ queryFn: fromContent(readPassage) }),
  }),
});
