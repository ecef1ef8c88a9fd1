import { StyleSheet } from 'react-native';

import type { PlacedPart } from '../../domain/mass/order';
import { useSetting } from '../../state/hooks';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ReadingSection } from '../../widgets/liturgy/reading-section';
import { Lines } from './lines';
import { LongTextBlock } from './long-text-block';
import { PostureMark } from './posture-mark';

export function Part({ part, readings, explained }: PlacedPart & { explained: boolean }) {
  const inUs = useSetting('calendar').calendar === 'us';
  return (
    <Column gap={10}>
      <Line wrap gap={8}>
        <Text variant="heading" level={3} style={styles.title}>
          {part.title}
        </Text>
        <PostureMark posture={(inUs && part.postureInUs) || part.posture} />
      </Line>
      {explained && <Text tone="quiet">{part.meaning}</Text>}
      {part.postureNote ? (
        <Text variant="rubric" tone="accent">
          {part.postureNote}
        </Text>
      ) : null}
      {part.longText && <LongTextBlock title={part.title} {...part.longText} />}
      <Lines lines={part.lines} />
      {readings.length > 0 && (
        <Text variant="caption">From the Douay-Rheims. You will hear a different translation.</Text>
      )}
      {readings.map((reading) => (
        <Column key={`${reading.label} ${reading.citations[0]}`} gap={10}>
          <ReadingSection reading={reading} />
          {reading.kind !== 'psalm' && <Lines lines={part.afterReading} />}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
