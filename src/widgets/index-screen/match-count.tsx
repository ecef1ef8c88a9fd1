import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import type { IndexMatches } from '../../domain/library/sections';
import { plural } from '../../domain/plural';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';

export function MatchCount({
  entries,
  total,
  typed,
  advice,
}: IndexMatches & { typed: string; advice: string }) {
  if (total > 0) {
    return (
      <Text variant="caption" role="status">
        {entries.length < total && `The closest ${entries.length} of `}
        {plural(total, 'match', 'matches')}
      </Text>
    );
  }
  return (
    <EmptyState icon={SearchX} title="Nothing found" message={advice}>
      <Button
        kind="tinted"
        label="Search the whole app"
        onPress={() => router.navigate({ pathname: '/search', params: { q: typed } })}
      />
    </EmptyState>
  );
}
