import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';

import type { LogPage } from '../../data/log/entries';
import { monthOf } from '../../domain/day';
import { useLogInfiniteQuery } from '../../state/log';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { Loaded } from '../../widgets/loaded';
import { LogRow } from './log-row';
import { MonthHeading } from './month-heading';

const linesOf = ({ entries, totals }: LogPage) =>
  entries.map((entry) => ({
    entry,
    totals: totals.find(({ month }) => month === monthOf(entry.day)),
  }));

export function LogScreen() {
  const query = useLogInfiniteQuery();
  const lines = useMemo(() => query.data?.pages.flatMap(linesOf) ?? [], [query.data]);
  return (
    <ListScreen
      parent="/progress"
      title="Service & Mass Log"
      actions={
        lines.length > 0 && (
          <Button
            kind="plain"
            label="Export hours"
            onPress={() => router.navigate('/log/export')}
          />
        )
      }
      footer={<Button label="Add entry" icon={Plus} onPress={() => router.navigate('/log/new')} />}
      list={{
        data: lines,
        keyExtractor: ({ entry }) => entry.id,
        renderItem: ({ item: { entry, totals }, index }) => (
          <>
            {totals && totals.month !== lines[index - 1]?.totals?.month ? (
              <MonthHeading {...totals} />
            ) : (
              <Divider />
            )}
            <LogRow entry={entry} />
          </>
        ),
        onEndReached: () => void (query.hasNextPage && query.fetchNextPage()),
        onEndReachedThreshold: 1,
        ListEmptyComponent: (
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon={Church}
                title="Nothing logged yet"
                message="Add a Mass, hours of service or a work of charity. Each month is totalled here."
              />
            )}
          </Loaded>
        ),
      }}
    />
  );
}
