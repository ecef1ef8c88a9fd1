import { router } from 'expo-router';

import { tally, type ChaptersByBook } from '../../domain/bible/atlas';
import { plural } from '../../domain/plural';
import { BOOKS, SECTIONS, type Book } from '../../domain/scripture/books';
import { useAtlasQuery } from '../../state/bible';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Grid } from '../../widgets/grid';
import { Loaded } from '../../widgets/loaded';
import { bookRoute } from './book-route';
import { Tile } from './tile';

function BookTile({ book, counts }: { book: Book; counts: ChaptersByBook }) {
  const { read, fraction, inWords } = tally([book], counts);
  return (
    <Tile
      // Voice control looks for the words that are shown.
      aria-label={`${book.name}, ${inWords} read. Shown as ${book.abbreviation} ${read}/${book.chapterCount}`}
      fraction={fraction}
      onPress={() => router.push(bookRoute(book))}
      style={{ minHeight: 56 }}
    >
      <Text variant="control">{book.abbreviation}</Text>
      <Text variant="small" tone={read > 0 ? 'text' : 'quiet'}>
        {read}/{book.chapterCount}
      </Text>
    </Tile>
  );
}

export function AtlasScreen() {
  const query = useAtlasQuery();
  const whole = query.currentData && tally(BOOKS, query.currentData);
  return (
    <Screen
      parent="/bible"
      title="Bible Atlas"
      subtitle={whole && `${whole.inWords} · ${plural(whole.booksComplete, 'book')} complete`}
    >
      {whole && <ProgressBar label="The whole Bible" fraction={whole.fraction} />}
      {whole?.read === 0 && (
        <Text variant="caption">
          Each book fills with gold as you read it. Choose one to begin.
        </Text>
      )}
      <Loaded query={query}>
        {(counts) =>
          SECTIONS.map(({ id, title }) => (
            <Section key={id} title={title}>
              <Grid cellWidth={51}>
                {BOOKS.filter((book) => book.section === id).map((book) => (
                  <BookTile key={book.id} book={book} counts={counts} />
                ))}
              </Grid>
            </Section>
          ))
        }
      </Loaded>
    </Screen>
  );
}
