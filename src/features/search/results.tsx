import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { plural } from '../../domain/plural';
import type { GroupResults, Hit, SearchRequest, SearchResults } from '../../domain/search/results';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { useScreenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Filters } from './filters';
import { GROUP_TITLES, GROUP_UNITS } from './group-titles';
import { HitRow } from './hit-row';
import { JumpCard } from './jump-card';
import { NothingFound } from './nothing-found';

type Item = { found: GroupResults } & ({ type: 'heading' | 'more' } | { type: 'hit'; hit: Hit });

function itemsOf({ request, groups }: SearchResults): Item[] {
  return groups.flatMap((found) => {
    const hits = found.hits.map((hit): Item => ({ type: 'hit', found, hit }));
    if (request.group !== 'all') return hits;
    const more: Item[] = found.total > hits.length ? [{ type: 'more', found }] : [];
    return [{ type: 'heading', found }, ...hits, ...more];
  });
}

const keyOf = (item: Item) =>
  item.type === 'hit' ? `${item.hit.kind} ${item.hit.id}` : `${item.type} ${item.found.group}`;

interface Props {
  first: SearchResults;
  pages: SearchResults[];
  onChange: (changes: Partial<SearchRequest>) => void;
  onEndReached: () => void;
}

export const Results = memo(function Results({ first, pages, onChange, onEndReached }: Props) {
  const { request, jump, groups } = first;
  const list = useRef<FlashListRef<Item>>(null);
  const [unfolded, setUnfolded] = useState<ReadonlySet<Hit>>(new Set());
  const toggle = useCallback((hit: Hit) => {
    setUnfolded(
      (last) =>
        new Set(last.has(hit) ? [...last].filter((other) => other !== hit) : [...last, hit]),
    );
  }, []);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [request]);

  const total = groups
    .filter(({ group }) => request.group === 'all' || group === request.group)
    .reduce((sum, found) => sum + found.total, 0);

  function renderItem({ item }: { item: Item }) {
    const { group, wanted } = item.found;
    if (item.type === 'hit') {
      const { hit } = item;
      return <HitRow hit={hit} wanted={wanted} unfolded={unfolded.has(hit)} onToggle={toggle} />;
    }
    return item.type === 'heading' ? (
      <Text variant="eyebrow" level={2} style={styles.heading}>
        {GROUP_TITLES[group]}
      </Text>
    ) : (
      <Button
        kind="tinted"
        label={`All ${plural(item.found.total, GROUP_UNITS[group])}`}
        onPress={() => onChange({ group })}
        style={styles.more}
      />
    );
  }

  return (
    <View style={useScreenStyles().listColumn}>
      <LongList
        ref={list}
        data={pages.flatMap(itemsOf)}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={({ type }) => type}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <Column style={styles.header}>
            {jump && <JumpCard jump={jump} />}
            {(total > 0 || request.group !== 'all' || request.part !== 'all') && (
              <Filters results={first} total={total} onChange={onChange} />
            )}
            {total === 0 && !jump && <NothingFound request={request} onChange={onChange} />}
          </Column>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: 6 },
  heading: { paddingTop: 14, paddingBottom: 8 },
  more: { alignSelf: 'flex-start', marginBottom: 14 },
});
