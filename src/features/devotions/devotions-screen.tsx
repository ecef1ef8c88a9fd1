import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DevotionEntry } from '../../data/novenas/catalogue';
import { useDevotionsQuery } from '../../state/devotions';
import { useIsSubscriber } from '../../state/hooks';
import { Divider } from '../../ui/card';
import { Choices } from '../../ui/choices';
import { ListScreen } from '../../ui/list-screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { MatchCount } from '../../widgets/index-screen/match-count';
import { Loaded } from '../../widgets/loaded';
import { DevotionRow } from './devotion-row';
import { TimelyNovenas } from './timely-novenas';

type Group = DevotionEntry['group'];

/** A string is a heading. */
type ListLine = DevotionEntry | string;

const GROUPS: { value: Group; label: string; heading: string }[] = [
  { value: 'chaplets', label: 'Chaplets', heading: 'Chaplets' },
  { value: 'trinity', label: 'God', heading: 'Father, Son and Holy Spirit' },
  { value: 'our-lady', label: 'Our Lady', heading: 'Our Lady' },
  { value: 'angels', label: 'Angels', heading: 'The angels' },
  { value: 'saints', label: 'Saints', heading: 'The saints' },
  { value: 'needs', label: 'Needs', heading: 'In time of need' },
];

const grouped = (entries: DevotionEntry[], only: Group | null): ListLine[] =>
  GROUPS.filter(({ value }) => only === null || only === value).flatMap(({ value, heading }) => [
    heading,
    ...entries.filter(({ group }) => group === value),
  ]);

const keyOf = (line: ListLine) => (typeof line === 'string' ? line : `${line.kind}:${line.id}`);

const renderLine = ({ item }: { item: ListLine }) => (
  <>
    {typeof item === 'string' ? (
      <Text variant="heading" tone="accent" level={2} style={styles.heading}>
        {item}
      </Text>
    ) : (
      <DevotionRow {...item} />
    )}
    <Divider />
  </>
);

export function DevotionsScreen() {
  const isSubscriber = useIsSubscriber();
  const [typed, setTyped] = useState('');
  const [group, setGroup] = useState<Group | null>(null);
  const query = useDevotionsQuery(typed);
  // The last results stay while the next letter's are fetched.
  const found = query.error ? undefined : query.data;
  const lines = useMemo(
    () => found && (found.searched ? found.entries : grouped(found.entries, group)),
    [found, group],
  );
  return (
    <ListScreen<ListLine>
      parent="/pray"
      title="Novenas and chaplets"
      list={{
        data: lines,
        renderItem: renderLine,
        keyExtractor: keyOf,
        getItemType: (line) => typeof line,
      }}
    >
      {!isSubscriber && (
        <Text variant="caption">The chaplets are free. Novenas are part of the subscription.</Text>
      )}
      <SearchField
        label="Search the novenas and chaplets"
        placeholder="A name or a need"
        value={typed}
        onChange={setTyped}
      />
      <Loaded query={{ ...query, currentData: found }}>
        {({ searched, entries }) =>
          searched ? (
            <MatchCount
              entries={entries}
              total={entries.length}
              typed={typed}
              advice="Try a name alone, or one word for a need, such as “work” or “grief”."
            />
          ) : (
            <>
              <TimelyNovenas />
              <Section title="Browse">
                <Choices
                  label="Show"
                  options={[{ value: null, label: 'All' }, ...GROUPS]}
                  value={group}
                  onChange={setGroup}
                />
              </Section>
            </>
          )
        }
      </Loaded>
    </ListScreen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 20, paddingBottom: 8 } });
