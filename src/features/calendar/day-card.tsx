import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';

import { formatWeekdayDate } from '../../domain/day-format';
import { describeCycle, describeWeek } from '../../domain/liturgy/describe-day';
import { COLOUR_NAMES, RANK_NAMES, type LiturgicalDay } from '../../domain/liturgy/liturgical-day';
import { observanceOf, OBSERVANCES } from '../../domain/liturgy/observance';
import { useSetting } from '../../state/hooks';
import { useMasses } from '../../state/liturgy';
import { RowCard } from '../../ui/card';
import { ColourDot } from '../../ui/colour-dot';
import { Column, Line } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { OBSERVANCE_ICONS } from '../../widgets/liturgy/observance-icons';

function ReadingsRow({ day }: Pick<LiturgicalDay, 'day'>) {
  // The last day's citations hold the row's height for the moment that the next take to come.
  const { data, isError } = useMasses(day);
  const readings = isError ? [] : (data?.[0]?.readings ?? []);
  const citations = ['first', 'second', 'gospel'].flatMap(
    (kind) => readings.find((reading) => reading.kind === kind)?.citations[0] ?? [],
  );
  return (
    <Row
      icon={BookOpen}
      title="Readings"
      detail={citations.join('\n')}
      onPress={() => router.navigate(`/readings/${day}`)}
    />
  );
}

export function DayCard({ kept }: { kept: LiturgicalDay }) {
  const { day, title, rank, colour, optionalMemorials } = kept;
  const observance = observanceOf(kept, useSetting('calendar').calendar);
  return (
    <RowCard>
      <Column gap={4} style={styles.block} aria-live="polite">
        <Text variant="eyebrow">{formatWeekdayDate(day)}</Text>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Line gap={7}>
          <ColourDot colour={colour} />
          <Column fill>
            <Text variant="control">
              {RANK_NAMES[rank]} · {COLOUR_NAMES[colour]}
            </Text>
          </Column>
        </Line>
        <Text variant="caption">
          {describeWeek(kept)} · {describeCycle(kept)}
        </Text>
      </Column>
      {observance && (
        <Row
          icon={OBSERVANCE_ICONS[observance]}
          title={OBSERVANCES[observance].title}
          detail={OBSERVANCES[observance].meaning}
        />
      )}
      <ReadingsRow day={day} />
      {optionalMemorials.length > 0 && (
        <Column gap={6} style={styles.block}>
          <Text variant="eyebrow" level={3}>
            Optional {optionalMemorials.length > 1 ? 'memorials' : 'memorial'}
          </Text>
          {optionalMemorials.map((memorial) => (
            <Text key={memorial.id}>
              {memorial.title}
              <Text variant="caption"> · {COLOUR_NAMES[memorial.colour]}</Text>
            </Text>
          ))}
        </Column>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: 14 } });
