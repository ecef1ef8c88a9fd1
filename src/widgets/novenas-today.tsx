import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { NovenaUnderWay } from '../data/novenas/runs';
import { describeRun, openDays } from '../domain/novenas/run';
import { useToday } from '../state/hooks';
import { useNovenasUnderWayQuery } from '../state/novenas-under-way';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Line } from '../ui/layout';
import { Text } from '../ui/text';
import { NovenaCandles } from './novena-candles';

function RunCard({ run, title, theme }: NovenaUnderWay) {
  const today = useToday();
  const [open] = openDays(run, today);
  const page = `/novenas/${run.devotionId}`;
  const resting = run.prayed.length > 0 ? `Day ${run.prayed.length} is prayed` : 'Soon to begin';
  return (
    <Card onPress={() => router.navigate(open ? `${page}/${open}` : page)}>
      <Line>
        <Column fill gap={4}>
          <Text variant="eyebrow">{title}</Text>
          <Text variant="heading">{open ? theme : resting}</Text>
          <Line wrap gap={4} style={{ justifyContent: 'space-between', alignItems: 'flex-end' }}>
            <Text variant="caption" style={{ flexShrink: 1 }}>
              {describeRun(run, today)}
            </Text>
            <NovenaCandles run={run} width={100} />
          </Line>
        </Column>
        <Icon glyph={ChevronRight} tone="quiet" size={18} />
      </Line>
    </Card>
  );
}

/** A card for each novena under way, which leads to the first day that is open. */
export function NovenasToday() {
  const { currentData: underWay = [] } = useNovenasUnderWayQuery();
  return underWay.map((each) => <RunCard key={each.run.id} {...each} />);
}
