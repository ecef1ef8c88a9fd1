import { memo } from 'react';
import Svg from 'react-native-svg';

import type { Species } from '../../domain/progress/garden';
import { disc, scatter } from './geometry';
import { Layers } from './layers';
import { iris } from './plants/iris';
import { lily } from './plants/lily';
import { olive } from './plants/olive';
import { ROOT } from './plants/parts';
import { rose } from './plants/rose';
import { wheat } from './plants/wheat';

const SHAPES = { rose, olive, wheat, iris, lily };

export const PLANT = { width: 64, height: 78 };

interface PlantProps {
  species: Species;
  /** Any whole number. It settles the plant's colour and bearing. */
  variety: number;
  scale: number;
}

export const PlantDrawing = memo(function PlantDrawing({ species, variety, scale }: PlantProps) {
  const { width, height } = PLANT;
  const shadow = { d: disc(ROOT, 15, 3), fill: '#3A2C18', opacity: 0.28 };
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${-width / 2} ${4 - height} ${width} ${height}`}
      aria-hidden
    >
      <Layers layers={[shadow, ...SHAPES[species](scatter(variety), variety)]} />
    </Svg>
  );
});
