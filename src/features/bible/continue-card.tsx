import { router } from 'expo-router';

import { chapterTitle, nameVerse } from '../../domain/bible/names';
import { chapterOf, chapterRange } from '../../domain/scripture/chapters';
import { verseKey, type VerseKey } from '../../domain/scripture/verse-key';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { chapterRoute, readerRoute } from '../../widgets/reader-route';
import { VerseExcerpt } from './verse-excerpt';

/** With no place yet, it offers the beginning. */
export function ContinueCard({ place }: { place: VerseKey | null }) {
  const key = place ?? verseKey(1, 1, 1);
  const address = chapterOf(key);
  const atHead = key === chapterRange(address.bookId, address.chapter).first;
  return (
    <Card onPress={() => router.push(atHead ? chapterRoute(address) : readerRoute(key))}>
      <Text variant="eyebrow">{place ? 'Continue reading' : 'Begin reading'}</Text>
      <Text variant="heading">{atHead ? chapterTitle(address) : nameVerse(key).title}</Text>
      <VerseExcerpt verseKey={key} lines={2} />
    </Card>
  );
}
