import { router } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import { StyleSheet } from 'react-native';

import { formatWeekdayDate } from '../../domain/day-format';
import { formatHours } from '../../domain/log/hours';
import { LOG_TYPE_LABELS, type LogEntry } from '../../domain/log/log-entry';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const ICONS = { mass: Church, service: HandHelping, charity: HandHeart };

export function LogRow({ entry: { id, type, day, hours, note, communion } }: { entry: LogEntry }) {
  return (
    <Touchable
      accessibilityHint="Edits the entry"
      onPress={() => router.navigate({ pathname: '/log/[id]', params: { id } })}
    >
      <Line gap={14} style={styles.row}>
        <Icon glyph={ICONS[type]} tone="accent" />
        <Column fill gap={2}>
          <Line wrap gap={4} style={styles.spread}>
            <Text variant="label">{communion ? 'Mass and Communion' : LOG_TYPE_LABELS[type]}</Text>
            <Text variant="caption">{formatHours(hours)}</Text>
          </Line>
          <Text variant="caption">{formatWeekdayDate(day)}</Text>
          {note ? (
            <Text variant="rubric" tone="text" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
        </Column>
      </Line>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 12, paddingHorizontal: 4 },
  spread: { justifyContent: 'space-between' },
});
