import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { IndexEntry } from '../../domain/library/sections';
import { Divider } from '../../ui/card';
import { LongList } from '../../ui/long-list';
import { Text } from '../../ui/text';
import { EntryRow, type Shelf } from './entry-row';

/** A string is a heading. */
export type IndexLine = IndexEntry | string;

interface Props {
  shelf: Shelf;
  lines: IndexLine[];
  header: ReactElement;
  /** The line at which the list opens. */
  start: number;
}

const keyOf = (line: IndexLine) => (typeof line === 'string' ? line : line.id);
const typeOf = (line: IndexLine) => typeof line;

export function EntryList({ shelf, lines, header, start }: Props) {
  const list = useRef<FlashListRef<IndexLine>>(null);
  const shown = useRef(lines);
  useLayoutEffect(() => {
    if (shown.current !== lines) list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = lines;
  }, [lines]);

  const renderLine = useCallback(
    ({ item }: { item: IndexLine }) => (
      <>
        {typeof item === 'string' ? (
          <Text variant="title" tone="accent" level={2} style={styles.heading}>
            {item}
          </Text>
        ) : (
          <EntryRow shelf={shelf} entry={item} />
        )}
        <Divider />
      </>
    ),
    [shelf],
  );
  return (
    <LongList
      ref={list}
      initialScrollIndex={start || undefined}
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={header}
      // A browser would take the list's own return to the top for a drag, in the middle of a word.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={{ disabled: !start }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 16, paddingBottom: 4 },
});
