import { router } from 'expo-router';
import { memo, useState } from 'react';

import type { ChaptersByBook } from '../../domain/bible/atlas';
import { plural } from '../../domain/plural';
import { BOOKS, SECTIONS, type Book, type SectionId } from '../../domain/scripture/books';
import { RowCard } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { bookRoute } from './book-route';

const TESTAMENTS = [
  { value: 'old', label: 'Old Testament' },
  { value: 'new', label: 'New Testament' },
];

const testamentOf = (id: SectionId) => (id === 'gospels' || id === 'letters' ? 'new' : 'old');

const BookRow = memo(function BookRow({ book, read }: { book: Book; read: number }) {
  const douayName = book.douayName !== book.name && `Douay: ${book.douayName}`;
  const chapters =
    read > 0 ? `${read} of ${book.chapterCount} read` : plural(book.chapterCount, 'chapter');
  return (
    <Row
      title={book.name}
      detail={[douayName, chapters].filter(Boolean).join(' · ')}
      onPress={() => router.push(bookRoute(book))}
    />
  );
});

export function BookList({ counts }: { counts?: ChaptersByBook }) {
  const [testament, setTestament] = useState('old');
  return (
    <>
      <Segmented label="Books" options={TESTAMENTS} value={testament} onChange={setTestament} />
      {SECTIONS.filter(({ id }) => testamentOf(id) === testament).map(({ id, title }) => (
        <Section key={id} title={title}>
          <RowCard>
            {BOOKS.filter((book) => book.section === id).map((book) => (
              <BookRow key={book.id} book={book} read={counts?.[book.id] ?? 0} />
            ))}
          </RowCard>
        </Section>
      ))}
    </>
  );
}
