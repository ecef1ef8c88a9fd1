import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Species } from '../../domain/progress/garden';
import { closeLayers, seedbed } from './garden-close';
import { gardenColours } from './garden-colours';
import { hillLayers } from './garden-hills';
import type { Point } from './geometry';
import { Layers } from './layers';

/** A `plot` is the side of a plant's own square: 44 points on the narrowest phone. */
export const GARDEN = { width: 360, height: 320, plot: 58 };

/** Where the plants of a bed stand, from the middle outwards so that a few look well together. */
// prettier-ignore
export const PLOTS: readonly [Point, ...Point[]] = [
  [112, 254], [248, 254], [138, 196], [218, 312], [84, 312], [280, 196], [142, 312], [222, 196],
  [276, 312], [52, 254], [308, 254], [80, 196],
];

interface GardenProps {
  /** The plants outside the bed, which flower on the hill. */
  distant: readonly Species[];
  /** How many of the plots are taken. */
  planted: number;
  dark: boolean;
}

/** A walled garden below a chapel. It fills its parent, and the bed's plants are laid over it. */
export const GardenGround = memo(function GardenGround({ distant, planted, dark }: GardenProps) {
  const id = useId();
  const colours = gardenColours(dark);
  const next = distant.length === 0 ? PLOTS[planted] : undefined;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${GARDEN.width} ${GARDEN.height}`} aria-hidden>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          {colours.sky.map((colour, index) => (
            <Stop key={colour} offset={index} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={GARDEN.width} height={76} fill={`url(#${id}sky)`} />
      <Layers
        layers={[
          ...hillLayers(distant, dark),
          ...closeLayers(colours),
          ...(next ? seedbed(next) : []),
        ]}
      />
    </Svg>
  );
});
