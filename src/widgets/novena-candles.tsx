import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DAY_NUMBERS, prayedOn, type NovenaRun } from '../domain/novenas/run';
import { useTheme } from '../ui/theme';

const WIDTH = 270;
const HEIGHT = 78;
const SHELF = 70;

type Shape = (x: number, top: number) => string;

const wax: Shape = (x, top) => `M${x - 5} ${top}q5 2.5 10 0V${SHELF}h-10z`;
const wick: Shape = (x, top) => `M${x} ${top + 1}v-5.5`;
const dish: Shape = (x) => `M${x - 10} ${SHELF}h20q-2 4 -8 4.5v2h-4v-2q-6 -0.5 -8 -4.5z`;
const halo: Shape = (x, top) => `M${x - 13} ${top - 10}a13 13 0 1 0 26 0a13 13 0 1 0 -26 0`;
const flame: Shape = (x, top) => `M${x} ${top - 2}c-7 -1 -5 -9 0 -18c5 9 7 17 0 18z`;

/** The candles rise in an arch towards the fifth. */
const drawn = (shape: Shape, numbers: number[]) =>
  numbers.map((number) => shape(number * 30 - 15, 24 + (number - 5) ** 2)).join('');

/** Nine candles, one lit for each day prayed. */
export function NovenaCandles({ run, width }: { run: NovenaRun; width: number }) {
  const { gilt, highlight, outline, well } = useTheme().colours;
  const lit = DAY_NUMBERS.filter((number) => prayedOn(run, number));
  const unlit = DAY_NUMBERS.filter((number) => !lit.includes(number));
  return (
    <View
      accessible
      role="img"
      aria-label={`${lit.length} of 9 days prayed`}
      style={{ width, maxWidth: '100%', aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={drawn(halo, lit)} fill={gilt} opacity={0.18} />
        <Path d={drawn(wax, unlit)} fill={well} stroke={outline} />
        <Path d={drawn(wax, lit)} fill={highlight} stroke={gilt} />
        <Path d={drawn(flame, lit)} fill={gilt} />
        <Path d={drawn(wick, DAY_NUMBERS)} stroke={outline} strokeLinecap="round" />
        <Path d={`${drawn(dish, DAY_NUMBERS)}M0 ${HEIGHT - 2}h${WIDTH}v2H0z`} fill={gilt} />
      </Svg>
    </View>
  );
}
