import { G, Path } from 'react-native-svg';

import type { LiturgicalColour } from '../../../domain/liturgy/colour';
import { useTheme } from '../../../ui/theme';

type Pigment = 'ink' | 'gilt' | 'paper';

/** A filled path or, given a width, a stroked one. */
export type Layer = [pigment: Pigment, path: string, strokeWidth?: number];

interface Props {
  layers: Layer[];
  colour: LiturgicalColour;
  x: number;
  y: number;
  opacity?: number;
}

/** A small picture in one colour and gold, standing with its foot at (x, y). */
export function Figure({ layers, colour, x, y, opacity }: Props) {
  const { liturgical, washes, gilt } = useTheme().colours;
  const pigments = { ink: liturgical[colour], paper: washes[colour], gilt };
  return (
    <G
      transform={`translate(${x} ${y})`}
      opacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {layers.map(([pigment, path, strokeWidth], index) => (
        <Path
          key={index}
          d={path}
          fill={strokeWidth ? 'none' : pigments[pigment]}
          stroke={strokeWidth ? pigments[pigment] : 'none'}
          strokeWidth={strokeWidth}
        />
      ))}
    </G>
  );
}
