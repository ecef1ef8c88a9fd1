import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { findChapter } from '../../../domain/bible/addresses';
import { chapterTitle } from '../../../domain/bible/names';
import { bookById, type Book } from '../../../domain/scripture/books';
import type { ChapterAddress } from '../../../domain/scripture/chapters';
import { useChapterVersesQuery } from '../../../state/bible';
import { useChapterSummaryQuery } from '../../../state/commentary';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { NotFound } from '../../../ui/not-found';
import { ScreenFrame, useScreenStyles } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { Loaded } from '../../../widgets/loaded';
import { Unavailable } from '../../../widgets/passage/unavailable';
import { ReadingSizeButton } from '../../../widgets/reading-size';
import { SearchButton } from '../../../widgets/search-button';
import { bookRoute } from '../book-route';
import { ChapterBar } from './chapter-bar';
import { ChapterPage } from './chapter-page';

function RunningHead({ book, chapter }: { book: Book; chapter: number }) {
  const title = chapterTitle({ bookId: book.id, chapter });
  // Apart, so that a long name is cut short and never the number.
  const [name, number] = title.split(/ (?=\d+$)/);
  return (
    <Touchable
      aria-label={`${title}, choose a chapter`}
      onPress={() => router.dismissTo(bookRoute(book))}
      style={styles.runningHead}
    >
      <View style={styles.balance} />
      <Text variant="eyebrow" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {number && (
        <Text variant="eyebrow" style={styles.number}>
          {number}
        </Text>
      )}
      <Icon glyph={ChevronDown} tone="accent" size={14} strokeWidth={2} />
    </Touchable>
  );
}

function Reader({ address, linkedKey }: { address: ChapterAddress; linkedKey: number }) {
  const { column } = useScreenStyles();
  const book = bookById(address.bookId);
  const query = useChapterVersesQuery(address);
  const summary = useChapterSummaryQuery(address);
  // The verses wait for the summary, which would otherwise push them down as it came.
  const page = summary.isLoading ? { ...query, currentData: undefined } : query;
  return (
    <ScreenFrame
      parent={bookRoute(book)}
      bar={<RunningHead book={book} chapter={address.chapter} />}
      actions={
        <>
          <ReadingSizeButton />
          <SearchButton />
        </>
      }
    >
      <Column fill>
        <Loaded query={page}>
          {(verses) =>
            verses.length > 0 ? (
              <ChapterPage
                key={`${chapterTitle(address)} ${linkedKey}`}
                {...address}
                verses={verses}
                summary={summary.currentData}
                linkedKey={linkedKey}
              />
            ) : (
              <Column style={column}>
                <Unavailable citation={chapterTitle(address)} />
              </Column>
            )
          }
        </Loaded>
      </Column>
      <ChapterBar address={address} />
    </ScreenFrame>
  );
}

export function ReaderScreen() {
  const { book, chapter, verse } = useLocalSearchParams();
  const address = findChapter(String(book), String(chapter));
  if (!address) return <NotFound what="chapter" parent="/bible" />;
  return <Reader address={address} linkedKey={Number(verse)} />;
}

const styles = StyleSheet.create({
  runningHead: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // Two buttons stand on the right and one on the left. This gives way before the name does.
  balance: { width: TOUCH_TARGET, flexShrink: 1e6 },
  number: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
