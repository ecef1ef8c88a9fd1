import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nameVerse } from '../../domain/bible/names';
import { noteParagraphs, type NoteParagraph } from '../../domain/bible/note-paragraphs';
import type { NumberedVerse } from '../../domain/bible/numbering';
import { COMMENTARY_SOURCES, type CommentarySource } from '../../domain/commentary/note';
import { useNotesQuery } from '../../state/commentary';
import { Divider } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PAGE_MARGIN } from '../../ui/theme';
import { Loaded } from '../loaded';
import { Paragraph } from './paragraph';
import { VerseActions } from './verse-actions';

/** What can be done with a verse, and what the commentaries say of it. */
export function VerseSheet({ verse, onClose }: { verse: NumberedVerse; onClose: () => void }) {
  const { bottom } = useSafeAreaInsets();
  const { title, elsewhere } = nameVerse(verse.key);
  const query = useNotesQuery(verse.key);
  const notes = query.currentData;
  const sources = [...new Set(notes?.map((note) => note.source))];
  const [chosen, choose] = useState<CommentarySource>();
  const source = chosen ?? notes?.[0]?.source;
  const paragraphs = useMemo(
    () => noteParagraphs(notes?.filter((note) => note.source === source) ?? []),
    [notes, source],
  );

  const head = (
    <Column>
      <Text variant="subtitle" tone="text">
        {verse.text}
      </Text>
      <VerseActions verse={verse} onLeave={onClose} />
      {sources.length > 1 ? (
        <Segmented
          label="Commentary"
          options={sources.map((value) => ({ value, label: COMMENTARY_SOURCES[value].name }))}
          value={source}
          onChange={choose}
        />
      ) : (
        <Divider />
      )}
      {source && (
        <Text variant="caption">
          {COMMENTARY_SOURCES[source].name} · {COMMENTARY_SOURCES[source].date}
        </Text>
      )}
    </Column>
  );

  return (
    <Sheet title={title} subtitle={elsewhere} onClose={onClose}>
      <BottomSheetFlatList
        testID="commentary"
        data={paragraphs}
        renderItem={({ item }: { item: NoteParagraph }) => <Paragraph paragraph={item} />}
        initialNumToRender={4}
        windowSize={9}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingTop: 14,
          paddingBottom: bottom + 32,
        }}
        ListHeaderComponent={head}
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <EmptyState
                title="No commentary on this verse"
                message="A note on a verse nearby may speak of it."
              />
            )}
          </Loaded>
        }
      />
    </Sheet>
  );
}
