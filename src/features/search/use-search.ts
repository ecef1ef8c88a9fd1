import { useCallback, useEffect, useRef, useState } from 'react';

import type { SearchRequest } from '../../domain/search/results';
import { useSearchInfiniteQuery } from '../../state/search';

const TYPING_PAUSE_MS = 90;

/**
 * Runs one search at a time. Whatever is typed meanwhile waits, and only the latest is then asked,
 * so nothing queues in the database. The last results stay until the next are drawn.
 */
export function useSearch(request: SearchRequest) {
  const [asked, setAsked] = useState(request);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useSearchInfiniteQuery(asked);

  useEffect(() => {
    if (isFetching) return;
    const pause = request.typed === asked.typed ? 0 : TYPING_PAUSE_MS;
    const timer = setTimeout(() => setAsked(request), pause);
    return () => clearTimeout(timer);
  }, [request, asked, isFetching]);

  // Stable, so that a search setting out does not redraw the last one's results.
  const turnPage = useRef<(() => unknown) | null>(null);
  useEffect(() => {
    turnPage.current = hasNextPage && !isFetching ? fetchNextPage : null;
  });
  const showMore = useCallback(() => void turnPage.current?.(), []);

  // Never deferred: FlashList changes its layouts as it renders, and an abandoned render breaks it.
  const pages = data?.pages;
  return { query: { currentData: error ? undefined : pages, error, refetch }, showMore };
}
