import Svg, { Circle, Path } from 'react-native-svg';

import type { Age } from '../../../domain/journey/episode';
import { useTheme } from '../../../ui/theme';
import { ROAD_WIDTH, xAt, type Course } from './course';
import { EMBLEMS } from './emblems';
import { Figure } from './figure';

const HEIGHT = 176;
const GROUND = 120;

/** An age's emblem on a hill, from which the road comes down to the foot of the picture. */
export function Landscape({ age, course, walked }: { age: Age; course: Course; walked: boolean }) {
  const { colours } = useTheme();
  const { colour, draw } = EMBLEMS[age.id];
  const ink = colours.liturgical[colour];
  const { width } = course;
  const [middle, exit] = [width / 2, xAt(course, 0)];
  const side = Math.sign(exit - middle);
  const [outer, inner] = [
    exit + (side * (ROAD_WIDTH + 1)) / 2,
    exit - (side * (ROAD_WIDTH + 1)) / 2,
  ];

  const across = (fraction: number) => fraction * width;
  const farHills = `M0 98Q${across(0.13)} 72 ${across(0.3)} 100T${across(0.66)} 104T${width} 92`;
  const hill = `M0 140Q${across(0.18)} ${GROUND - 1} ${across(0.34)} ${GROUND - 1}H${across(0.66)}Q${across(0.82)} ${GROUND - 1} ${width} 136`;
  const meadow = `M0 150Q${across(0.25)} 140 ${middle} 158T${width} 152`;
  const road = `M${outer} ${HEIGHT + 1}C${outer} 134 ${middle + side * 7} 144 ${middle + side * 5} ${GROUND}h${side * -10}C${middle - side * 7} 154 ${inner} 146 ${inner} ${HEIGHT + 1}`;
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Circle cx={middle} cy={76} r={70} fill={colours.gilt} opacity={0.1} />
      <Circle cx={middle} cy={76} r={56} fill={colours.card} opacity={0.7} />
      <Path d={`${farHills}V${HEIGHT}H0Z`} fill={colours.washes[colour]} />
      {[farHills, hill, meadow].map((ridge) => (
        <Path key={ridge} d={`${ridge}V${HEIGHT}H0Z`} fill={ink} opacity={0.15} />
      ))}
      <Path
        d={road}
        fill={walked ? colours.gilt : colours.highlight}
        stroke={colours.gilt}
        strokeOpacity={0.55}
      />
      <Figure layers={draw()} colour={colour} x={middle} y={GROUND} />
    </Svg>
  );
}
