import type { ComponentType } from 'react';
import { View } from 'react-native';

import { plural } from '../../domain/plural';
import { bonsaiStage, DAYS_PER_BONSAI_STAGE, LAST_BONSAI_STAGE } from '../../domain/progress/rules';
import { Bonsai } from '../../ui/drawings/bonsai';
import type { SwayProps } from '../../ui/drawings/still';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { GrowthCard } from './growth-card';

const STAGE_NAMES = [
  'Seed',
  'Sprout',
  'Seedling',
  'Sapling',
  'Young tree',
  'Grown tree',
  'Old tree',
];

function describeGrowth(streak: number) {
  const next = bonsaiStage(streak) + 1;
  if (next > LAST_BONSAI_STAGE)
    return 'Six weeks in a row have grown it. Each new day keeps it in blossom.';
  const wait = plural(next * DAYS_PER_BONSAI_STAGE - streak, 'day');
  return `It grows with every seven days in a row. The ${STAGE_NAMES[next]?.toLowerCase()} is ${wait} away.`;
}

interface Props {
  streak: number;
  longestStreak: number;
  Sway: ComponentType<SwayProps>;
}

export function BonsaiCard({ streak, longestStreak, Sway }: Props) {
  const { dark } = useTheme();
  const [stage, best] = [bonsaiStage(streak), bonsaiStage(longestStreak)];
  const name = STAGE_NAMES[stage] ?? '';
  return (
    <GrowthCard
      title="Bonsai"
      standing={`${name} · ${streak ? plural(streak, 'day') : 'ready to grow'}`}
      growth={describeGrowth(streak)}
      drawing={(width) => (
        <View accessible role="img" aria-label={`Bonsai, ${name.toLowerCase()}`}>
          <Bonsai stage={stage} width={width} dark={dark} Sway={Sway} />
        </View>
      )}
    >
      {best > stage && (
        <Line gap={8} style={{ marginTop: 4 }}>
          <Bonsai stage={best} width={48} dark={dark} />
          <Column fill gap={0}>
            <Text variant="small">Best so far</Text>
            <Text variant="control">{STAGE_NAMES[best]}</Text>
          </Column>
        </Line>
      )}
    </GrowthCard>
  );
}
