import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';

import type { Day } from '../../domain/day';
import type { Mass } from '../../domain/liturgy/mass';
import { useMasses } from '../../state/liturgy';
import { usePassageQuery } from '../../state/passage';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { OutsideCalendar } from '../../widgets/outside-calendar';

function GospelCard({ day, mass }: { day: Day; mass: Mass }) {
  const [gospel, ...others] = ['gospel', 'first', 'psalm', 'second'].map(
    (kind) => mass.readings.find((reading) => reading.kind === kind)?.citations[0],
  );
  const opening = usePassageQuery(gospel ?? skipToken).currentData?.verses[0]?.text;
  return (
    <Card onPress={() => router.push(`/readings/${day}`)}>
      <Text variant="eyebrow">Today’s Gospel · {gospel}</Text>
      {opening && (
        <Text variant="reading" numberOfLines={3}>
          {opening}
        </Text>
      )}
      <Text variant="caption">
        {others.flatMap((citation) => citation?.replace(/^(Psalm \d+):.*/, '$1') ?? []).join(' · ')}
      </Text>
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
