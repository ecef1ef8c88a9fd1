import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';

import type { Day } from '../../domain/day';
import type { Mass } from '../../domain/liturgy/mass';
import { useMasses } from '../../state/liturgy';
import { usePassageQuery } from '../../state/passage';
import { Card } from '../../ui/card';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { OutsideCalendar } from '../../widgets/outside-calendar';

function GospelCard({ day, mass }: { day: Day; mass: Mass }) {
  const [gospel, ...others] = ['gospel', 'first', 'psalm', 'second'].map(
    (kind) => mass.readings.find((reading) => reading.kind === kind)?.citations[0],
  );
  const rest = others.flatMap((citation) => citation?.replace(/^(Psalm \d+):.*/, '$1') ?? []);
  const opening = usePassageQuery(gospel ?? skipToken).currentData?.verses[0]?.text;
  return (
    <Card onPress={() => router.push(`/readings/${day}`)}>
      <Text variant="eyebrow">
        {mass.season === 'triduum' ? mass.title : 'Today’s Gospel'} ·{' '}
        <Text variant="eyebrow" style={{ textTransform: 'none' }}>
          {gospel}
        </Text>
      </Text>
      {opening && (
        <Text variant="reading" numberOfLines={3}>
          {opening}
        </Text>
      )}
      <Line wrap gap={0} style={{ columnGap: 4 }}>
        {rest.map((citation, index) => (
          <Text key={index} variant="caption">
            {citation}
            {index < rest.length - 1 && ' ·'}
          </Text>
        ))}
      </Line>
    </Card>
  );
}

export function ReadingsCard({ day }: { day: Day }) {
  return (
    <Loaded query={useMasses(day)}>
      {([mass]) => (mass ? <GospelCard day={day} mass={mass} /> : <OutsideCalendar />)}
    </Loaded>
  );
}
