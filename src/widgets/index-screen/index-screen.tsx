import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IndexMatches, IndexSection } from '../../domain/library/sections';
import { PageHeading } from '../../ui/page-heading';
import { ScreenFrame, useScreenStyles } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { PAGE_MARGIN } from '../../ui/theme';
import { Loaded, type Query } from '../loaded';
import { EntryList, type IndexLine } from './entry-list';
import type { Shelf } from './entry-row';
import { JumpButton } from './jump-button';
import { MatchCount } from './match-count';

interface Props {
  title: string;
  shelf: Shelf;
  by: ComponentProps<typeof JumpButton>['by'];
  sections: Query<IndexSection[]>;
  search: ComponentProps<typeof SearchField>;
  /** `data` stays while the next search runs, and is null when nothing is sought. */
  matches: Query<unknown> & { data?: IndexMatches | null };
  /** What to try when nothing matches. */
  advice: string;
  /** Stands above the sections. */
  children: ReactElement;
}

/** A long list under headings. Its search and its index stay in reach however far it is scrolled. */
export function IndexScreen({
  title,
  shelf,
  by,
  sections,
  search,
  matches,
  advice,
  children,
}: Props) {
  const { listColumn } = useScreenStyles();
  // Each jump opens the list afresh: `scrollToIndex` would draw five screens on its way.
  const [jump, setJump] = useState({ count: 0, heading: '' });
  const all = useMemo(
    () => sections.currentData?.flatMap(({ heading, entries }) => [heading, ...entries]),
    [sections.currentData],
  );
  const found = matches.data;
  const lines = found?.entries ?? all;
  const start = Math.max(0, lines?.indexOf(jump.heading) ?? 0);

  function type(text: string) {
    if (jump.heading) setJump({ ...jump, heading: '' });
    search.onChange(text);
  }

  const index = all && !found && (
    <JumpButton
      by={by}
      headings={all.filter((line) => typeof line === 'string')}
      onJump={(heading) => setJump({ count: jump.count + 1, heading })}
    />
  );
  return (
    <ScreenFrame
      parent="/library"
      bar={<PageHeading variant="heading">{title}</PageHeading>}
      actions={index}
    >
      <View style={listColumn}>
        <View style={styles.search}>
          <SearchField {...search} onChange={type} />
        </View>
        <Loaded
          query={
            matches.error
              ? { ...matches, currentData: undefined }
              : { ...sections, currentData: lines }
          }
        >
          {(shown: IndexLine[]) => (
            <EntryList
              key={jump.count}
              start={start}
              shelf={shelf}
              lines={shown}
              header={
                found ? <MatchCount {...found} typed={search.value} advice={advice} /> : children
              }
            />
          )}
        </Loaded>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: 10 },
});
