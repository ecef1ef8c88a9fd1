import Svg, { Circle, Path } from 'react-native-svg';

import { POSTURES, type Posture } from '../../domain/mass/order';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, useTheme } from '../../ui/theme';

const KNEELING = { cx: 13, cy: 5.5, body: 'M13 10V21H5M13 10.5l3 3.5 3-3' };

/** A figure seen from the side, facing the altar. */
const FIGURES: Record<Posture, typeof KNEELING> = {
  stand: { cx: 11, cy: 3.2, body: 'M11 7.5V22h2.5M11 8l3 3.5 3-3' },
  sit: { cx: 9, cy: 4.5, body: 'M9 9v6.5h7V22h2M9 9.5l4 3M5 11v11M5 19h7' },
  kneel: KNEELING,
  'sit-or-kneel': KNEELING,
  'come-forward': { cx: 12, cy: 3.2, body: 'M12 7.5V14l-4 8M12 14l3 3.5V22M12 8l3 3.5 3-3' },
};

export function PostureMark({ posture }: { posture: Posture }) {
  const { accent } = useTheme().colours;
  const { body, ...head } = FIGURES[posture];
  return (
    <Line gap={4} style={useStyles().mark}>
      <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24" fill="none">
        <Circle {...head} r={2.3} fill={accent} />
        <Path
          d={body}
          stroke={accent}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="label" tone="accent">
        {POSTURES[posture]}
      </Text>
    </Line>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  mark: {
    paddingVertical: 5,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: 8,
    backgroundColor: colours.wash,
  },
}));
