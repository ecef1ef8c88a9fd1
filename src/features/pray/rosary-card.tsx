import { router } from 'expo-router';
import { useState } from 'react';

import { weekdayOf } from '../../domain/day';
import { weekdayName } from '../../domain/day-format';
import { stringBeads } from '../../domain/prayer/bead-order';
import { mysteriesOn, MYSTERY_NAMES } from '../../domain/rosary/mysteries';
import { rosaryOrder } from '../../domain/rosary/order';
import { useIsSubscriber, useToday } from '../../state/hooks';
import { Card } from '../../ui/card';
import { Beads } from '../../ui/drawings/beads';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/use-text-scale';

export function RosaryCard() {
  const today = useToday();
  const textScale = useTextScale();
  const isSubscriber = useIsSubscriber();
  const [{ beads }] = useState(() => stringBeads(rosaryOrder()));
  return (
    <Card onPress={() => router.navigate('/rosary')}>
      <Line gap={18}>
        <Beads beads={beads} width={84 / textScale} />
        <Column fill gap={4}>
          <Text variant="eyebrow">The Rosary</Text>
          <Text variant="heading">{MYSTERY_NAMES[mysteriesOn(today)]}</Text>
          <Text variant="caption">
            For {weekdayName(weekdayOf(today))}
            {isSubscriber ? ', bead by bead' : ' · with a subscription'}
          </Text>
        </Column>
      </Line>
    </Card>
  );
}
