import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { LiturgicalColour } from '../../../domain/liturgy/colour';
import { useTheme } from '../../../ui/theme';
import { layRoad, ROAD_WIDTH, type Course } from './course';
import { Figure } from './figure';
import { waysideTree } from './wayside';

interface Props {
  course: Course;
  colour: LiturgicalColour;
  rowHeights: number[];
  /** For each stretch, whether it is gilded. */
  walked: boolean[];
}

export function Road({ course, colour, rowHeights, walked }: Props) {
  const { colours } = useTheme();
  const { height, stretches } = layRoad(course, rowHeights);
  // Each time that the road swings across the page, it leaves a corner free of words behind it.
  const corners = course.wide ? stretches.slice(0, -1).filter((_, index) => index % 3 === 0) : [];
  return (
    <Svg aria-hidden width={course.width} height={height} style={StyleSheet.absoluteFill}>
      {corners.map(({ x, y }, index) => (
        <Figure
          key={index}
          layers={waysideTree(index + rowHeights.length)}
          colour={colour}
          opacity={0.4}
          x={x + (x < course.middle ? -66 : 66)}
          y={y + 50}
        />
      ))}
      {stretches.map(({ path }, index) => (
        <G key={index} fill="none">
          <Path d={path} stroke={colours.gilt} strokeOpacity={0.55} strokeWidth={ROAD_WIDTH + 2} />
          <Path
            d={path}
            stroke={walked[index] ? colours.gilt : colours.highlight}
            strokeWidth={ROAD_WIDTH}
          />
          <Path
            d={path}
            stroke={walked[index] ? colours.card : colours.gilt}
            strokeWidth={2.4}
            strokeDasharray="0.1 9"
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
