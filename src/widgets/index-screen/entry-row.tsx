import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { IndexEntry } from '../../domain/library/sections';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

export type Shelf = 'saints' | 'dictionary';

export function EntryRow({ shelf, entry }: { shelf: Shelf; entry: IndexEntry }) {
  return (
    <Touchable onPress={() => router.push(`/${shelf}/${entry.id}`)} style={styles.row}>
      <Line>
        <Column fill gap={0}>
          <Text variant="heading">{entry.title}</Text>
          <Text variant="caption" numberOfLines={shelf === 'dictionary' ? 1 : undefined}>
            {entry.detail}
          </Text>
        </Column>
        {entry.aside ? (
          <Text variant="control" tone="accent">
            {entry.aside}
          </Text>
        ) : null}
      </Line>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
