import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import type { MarkKind, VerseMark } from '../../domain/bible/marks';
import { nameVerse } from '../../domain/bible/names';
import type { Day } from '../../domain/day';
import { formatDate } from '../../domain/day-format';
import { useMarksOfKindQuery, useSetVerseMarkMutation } from '../../state/bible';
import { Button, IconButton } from '../../ui/button';
import { Divider } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { Line } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { Loaded } from '../../widgets/loaded';
import { readerRoute } from '../../widgets/reader-route';
import { VerseExcerpt } from './verse-excerpt';

const KINDS = [
  { value: 'bookmark', label: 'Bookmarks' },
  { value: 'highlight', label: 'Highlights' },
] as const;

function MarkedVerse({ mark, onRemove }: { mark: VerseMark & { day: Day }; onRemove: () => void }) {
  const { title } = nameVerse(mark.verseKey);
  return (
    <Line gap={4}>
      <Touchable
        onPress={() => router.push(readerRoute(mark.verseKey))}
        style={{ flex: 1, gap: 4, paddingVertical: 14 }}
      >
        <Text variant="heading">{title}</Text>
        <VerseExcerpt verseKey={mark.verseKey} lines={3} />
        <Text variant="small">{formatDate(mark.day)}</Text>
      </Touchable>
      <IconButton
        label={`Remove the ${mark.kind} from ${title}`}
        icon={X}
        tone="quiet"
        onPress={onRemove}
      />
    </Line>
  );
}

export function BookmarksScreen() {
  const [kind, setKind] = useState<MarkKind>('bookmark');
  const query = useMarksOfKindQuery(kind);
  const [setMark, { originalArgs: last, isSuccess }] = useSetVerseMarkMutation();
  const removed = isSuccess && last && !last.marked ? last : null;
  return (
    <ListScreen
      parent="/bible"
      title="Bookmarks"
      footer={
        removed && (
          <Button
            kind="tinted"
            label={`Put back ${nameVerse(removed.verseKey).title}`}
            onPress={() => setMark({ ...removed, marked: true })}
          />
        )
      }
      list={{
        data: query.currentData,
        keyExtractor: (mark) => String(mark.verseKey),
        renderItem: ({ item }) => (
          <MarkedVerse mark={item} onRemove={() => setMark({ ...item, marked: false })} />
        ),
        ItemSeparatorComponent: Divider,
        ListEmptyComponent: (
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon={kind === 'bookmark' ? Bookmark : Highlighter}
                title={`No ${kind}s yet`}
                message={`Tap any verse, in the Bible or the daily readings, to ${kind} it.`}
              />
            )}
          </Loaded>
        ),
      }}
    >
      <Segmented label="Show" options={KINDS} value={kind} onChange={setKind} />
    </ListScreen>
  );
}
