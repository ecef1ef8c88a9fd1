import { router } from 'expo-router';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { nextChapter } from '../../../domain/bible/addresses';
import {
  chapterTitle,
  douayChapterTitle,
  inTheDouay,
  keepsDouayNumbers,
} from '../../../domain/bible/names';
import { numberChapter } from '../../../domain/bible/numbering';
import type { ChapterAddress } from '../../../domain/scripture/chapters';
import type { Verse } from '../../../domain/scripture/passage';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { PageHeading } from '../../../ui/page-heading';
import { useScreenStyles } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { USUAL_VERSE_HEIGHT, Verses } from '../../../widgets/passage/verses';
import { chapterRoute } from '../../../widgets/reader-route';
import { Ornament } from './ornament';
import { useChapterScroll } from './use-chapter-scroll';

// A browser would move the page by itself as the type grows, and that would pass for reading on.
const UNANCHORED: object = { overflowAnchor: 'none' };

interface Props extends ChapterAddress {
  verses: Verse[];
  summary?: string | null;
  /** From the link. One that is not in this chapter is passed over. */
  linkedKey: number;
}

export function ChapterPage({ bookId, chapter, verses, summary, linkedKey }: Props) {
  const { column } = useScreenStyles();
  const { height } = useWindowDimensions();
  const address = useMemo(() => ({ bookId, chapter }), [bookId, chapter]);
  const numbered = useMemo(() => numberChapter(address, verses), [address, verses]);
  const linkedIndex = verses.findIndex((verse) => verse.key === linkedKey);
  const { scrollView, landed, onScroll, measureHeading, measureVerse } = useChapterScroll(
    address,
    verses,
    linkedIndex,
  );
  const douayTitle = douayChapterTitle(address);
  const next = nextChapter(address);
  return (
    <ScrollView
      ref={scrollView}
      testID="chapter"
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={UNANCHORED}
      contentContainerStyle={[column, !landed && styles.unseen]}
    >
      <Column gap={6} onLayout={measureHeading} style={styles.heading}>
        <PageHeading centred>{chapterTitle(address)}</PageHeading>
        {douayTitle && (
          <Text variant="caption" centred>
            {inTheDouay(douayTitle)}
          </Text>
        )}
        {summary && (
          <Text variant="rubric" centred style={styles.summary}>
            {summary}
          </Text>
        )}
        <Ornament />
      </Column>
      <Verses
        verses={numbered}
        atFirst={Math.max(0, linkedIndex) + Math.round(height / USUAL_VERSE_HEIGHT)}
        linkedKey={linkedKey}
        onMeasure={measureVerse}
      >
        <Column style={styles.end}>
          <Ornament />
          <Text variant="caption" centred>
            Tap a verse for its commentary, or to mark it.
            {keepsDouayNumbers(bookId) &&
              ' This book keeps the Douay’s verse numbers, since modern Bibles have another form of it.'}
          </Text>
          {next && (
            <Button
              kind="plain"
              label={`Go on to ${chapterTitle(next)}`}
              onPress={() => router.replace(chapterRoute(next))}
            />
          )}
        </Column>
      </Verses>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  heading: { paddingTop: 14, paddingBottom: 8 },
  summary: { paddingTop: 4, paddingHorizontal: 12 },
  end: { paddingTop: 12, alignItems: 'center' },
});
