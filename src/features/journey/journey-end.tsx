import Svg, { Circle } from 'react-native-svg';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CARD_RADIUS, useTheme } from '../../ui/theme';
import { Figure } from './drawing/figure';
import { dove } from './drawing/gospel-emblems';

export function JourneyEnd() {
  const { colours } = useTheme();
  return (
    <Column
      gap={2}
      style={{
        alignItems: 'center',
        padding: 20,
        borderRadius: CARD_RADIUS,
        backgroundColor: colours.washes.white,
      }}
    >
      <Svg aria-hidden width={144} height={152}>
        <Circle cx={72} cy={72} r={72} fill={colours.card} opacity={0.7} />
        <Figure layers={dove()} colour="white" x={72} y={126} />
      </Svg>
      <Text variant="heading" level={2} centred>
        The Age of the Church
      </Text>
      <Text variant="rubric" centred>
        From Pentecost until he comes again
      </Text>
    </Column>
  );
}
