import { router, useLocalSearchParams } from 'expo-router';
import { memo } from 'react';

import { tally } from '../../domain/bible/atlas';
import { chapterTitle, inTheDouay } from '../../domain/bible/names';
import { bookBySlug, SECTIONS, type Book } from '../../domain/scripture/books';
import type { ChapterAddress } from '../../domain/scripture/chapters';
import { useChaptersReadInBookQuery } from '../../state/bible';
import { useBookIntroductionQuery } from '../../state/commentary';
import { Button } from '../../ui/button';
import { NotFound } from '../../ui/not-found';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Grid } from '../../widgets/grid';
import { Loaded } from '../../widgets/loaded';
import { chapterRoute } from '../../widgets/reader-route';
import { Introduction } from './introduction';
import { Tile } from './tile';

const ChapterTile = memo(function ChapterTile({
  read,
  ...address
}: ChapterAddress & { read: boolean }) {
  return (
    <Tile
      aria-label={`${chapterTitle(address)}${read ? ', read' : ''}`}
      fraction={read ? 1 : 0}
      onPress={() => router.push(chapterRoute(address))}
      style={{ minHeight: 50 }}
    >
      <Text variant="label">{address.chapter}</Text>
    </Tile>
  );
});

function BookPage({ book }: { book: Book }) {
  const query = useChaptersReadInBookQuery(book.id);
  const introduction = useBookIntroductionQuery(book.id);
  const chapters = Array.from({ length: book.chapterCount }, (_, index) => ({
    bookId: book.id,
    chapter: index + 1,
  }));
  const unread = chapters.find(({ chapter }) => query.currentData?.includes(chapter) === false);

  const chapterGrid = (read: number[]) => (
    <Section title={`${tally([book], { [book.id]: read.length }).inWords} read`}>
      <Grid cellWidth={51}>
        {chapters.map((address) => (
          <ChapterTile key={address.chapter} {...address} read={read.includes(address.chapter)} />
        ))}
      </Grid>
    </Section>
  );

  return (
    <Screen
      parent="/bible"
      eyebrow={SECTIONS.find(({ id }) => id === book.section)?.title}
      title={book.name}
      subtitle={book.douayName === book.name ? undefined : inTheDouay(book.douayName)}
      footer={
        unread && (
          <Button
            label={`Read ${chapterTitle(unread)}`}
            onPress={() => router.push(chapterRoute(unread))}
          />
        )
      }
    >
      {/* The chapters wait for the introduction, or it would move them from under a thumb. */}
      <Loaded query={introduction}>
        {(text) => (
          <>
            {text && <Introduction text={text} />}
            <Loaded query={query}>{chapterGrid}</Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function BookScreen() {
  const book = bookBySlug(String(useLocalSearchParams().book));
  return book ? <BookPage key={book.id} book={book} /> : <NotFound what="book" parent="/bible" />;
}
