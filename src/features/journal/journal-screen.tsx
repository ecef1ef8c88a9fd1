import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { monthOf } from '../../domain/day';
import { formatMonth } from '../../domain/day-format';
import { useIsSubscriber } from '../../state/hooks';
import { useJournalInfiniteQuery } from '../../state/journal';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { Loaded } from '../../widgets/loaded';
import { EntryCard } from './entry-card';

function NoEntries({ search }: { search: string }) {
  return search ? (
    <EmptyState
      title="No entry matches"
      message="Try fewer words, a mood, or a book of the Bible."
    />
  ) : (
    <EmptyState
      icon={Feather}
      title="Begin with a few words"
      message="A grace received, a verse that stayed with you, or something to bring to God."
    />
  );
}

export function JournalScreen() {
  const isSubscriber = useIsSubscriber();
  const [typed, setTyped] = useState('');
  const [hasSearched, setHasSearched] = useState(false);
  if (typed && !hasSearched) setHasSearched(true);
  const search = typed.trim();
  const query = useJournalInfiniteQuery(search);
  // The last search's entries stay up while the next is answered.
  const pages = (query.isError ? query.currentData : query.data)?.pages;
  const entries = useMemo(() => pages?.flatMap((page) => page.entries) ?? [], [pages]);

  return (
    <ListScreen
      parent="/pray"
      title="Journal"
      subtitle="Kept on this device, for you alone"
      footer={
        <Button
          label="New entry"
          icon={isSubscriber ? Feather : Lock}
          accessibilityHint={isSubscriber ? undefined : 'Needs a subscription'}
          onPress={() => router.navigate('/journal/new')}
        />
      }
      list={{
        data: entries,
        keyExtractor: (entry) => entry.id,
        renderItem: ({ item, index }) => (
          <Column style={styles.item}>
            {entries[index - 1]?.day.startsWith(monthOf(item.day)) ? (
              <EntryCard entry={item} />
            ) : (
              <Section title={formatMonth(monthOf(item.day))}>
                <EntryCard entry={item} />
              </Section>
            )}
          </Column>
        ),
        onEndReached: () => void (query.hasNextPage && query.fetchNextPage()),
        onEndReachedThreshold: 1,
        ListEmptyComponent: <Loaded query={query}>{() => <NoEntries search={search} />}</Loaded>,
      }}
    >
      {(entries.length > 0 || hasSearched) && (
        <SearchField
          label="Search the journal"
          placeholder="Search"
          value={typed}
          onChange={setTyped}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: 10 } });
