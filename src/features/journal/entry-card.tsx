import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';

import type { JournalSummary } from '../../data/journal/pages';
import { formatWeekdayDate } from '../../domain/day-format';
import { isMood, moodLabel } from '../../domain/journal/mood';
import { Card } from '../../ui/card';
import { Icon, type Glyph } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CelebrationLine } from './celebration-line';
import { MOOD_ICONS } from './mood-icons';

function Tag({ icon, label }: { icon: Glyph; label: string }) {
  return (
    <Line gap={5} style={styles.shrinks}>
      <Icon glyph={icon} tone="quiet" size={15} />
      <Text variant="caption" style={styles.shrinks}>
        {label}
      </Text>
    </Line>
  );
}

export function EntryCard({
  entry: { id, day, excerpt, mood, verseRef },
}: {
  entry: JournalSummary;
}) {
  return (
    // A double tap must not open two editors on one entry, as `push` would.
    <Card onPress={() => router.navigate({ pathname: '/journal/[id]', params: { id } })}>
      <Column gap={0}>
        <Text variant="heading">{formatWeekdayDate(day)}</Text>
        <CelebrationLine day={day} lines={1} />
      </Column>
      <Text variant="subtitle" tone={excerpt ? 'text' : 'quiet'} numberOfLines={3}>
        {excerpt || 'This entry is empty.'}
      </Text>
      {mood || verseRef ? (
        <Line wrap gap={14} style={styles.tags}>
          {isMood(mood) && <Tag icon={MOOD_ICONS[mood]} label={moodLabel(mood)} />}
          {verseRef ? <Tag icon={BookOpen} label={verseRef} /> : null}
        </Line>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ tags: { rowGap: 4, marginTop: 2 }, shrinks: { flexShrink: 1 } });
