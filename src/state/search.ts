import { PAGE_SIZE, search } from '../data/search/search';
import type { SearchRequest, SearchResults } from '../domain/search/results';
import { api, fromContent } from './api';

function nextPage({ request, groups }: SearchResults, pages: SearchResults[]) {
  const total = groups.find(({ group }) => group === request.group)?.total ?? 0;
  return pages.length * PAGE_SIZE < total ? pages.length : undefined;
}

export const { useSearchInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    search: build.infiniteQuery<SearchResults, SearchRequest, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: nextPage },
      queryFn: fromContent(
        (content, { queryArg, pageParam }: { queryArg: SearchRequest; pageParam: number }) =>
          search(content, queryArg, pageParam),
      ),
    }),
  }),
});
