import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { biblePart } from '../../domain/search/bible-parts';
import { SEARCH_GROUPS, type SearchRequest } from '../../domain/search/results';

/** Safari refuses to change the address as fast as people type. */
const ADDRESS_PAUSE_MS = 500;

/** Kept in the address too, so that a reload or a link comes to the same results. */
export function useSearchRequest() {
  const { q, group, part } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const linked = typeof q === 'string' ? q : '';
  const [request, setRequest] = useState<SearchRequest>({
    typed: linked,
    group: SEARCH_GROUPS.find((known) => known === group) ?? 'all',
    part: biblePart(part).id,
  });

  // A link may arrive while the screen is open.
  const written = useRef(linked);
  useEffect(() => {
    if (linked !== written.current) setRequest({ typed: linked, group: 'all', part: 'all' });
  }, [linked]);

  useEffect(() => {
    const unlessAll = (value: string) => (value === 'all' ? undefined : value);
    const params = {
      q: request.typed || undefined,
      group: unlessAll(request.group),
      part: unlessAll(request.part),
    };
    const timer = setTimeout(() => {
      written.current = request.typed;
      navigation.setParams(params);
    }, ADDRESS_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [navigation, request]);

  const change = useCallback(
    (changes: Partial<SearchRequest>) => setRequest((last) => ({ ...last, ...changes })),
    [],
  );
  return [request, change] as const;
}
