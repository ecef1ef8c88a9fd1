import { useMemo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { potLayers } from './bonsai-pot';
import { BONSAI_STAGES } from './bonsai-stages';
import { treeLayers } from './bonsai-tree';
import { cycle, disc, type Layer } from './geometry';
import { Layers } from './layers';
import { Still, type SwayProps } from './still';

const SIDE = 208;
const POT_DEPTH = 35;

interface BonsaiProps {
  /** From 0 to 6. */
  stage: number;
  width: number;
  dark: boolean;
  Sway?: ComponentType<SwayProps>;
}

/** It is decoration: put its figures in words beside it. */
export function Bonsai({ stage, width, dark, Sway = Still }: BonsaiProps) {
  const shape = cycle(BONSAI_STAGES, stage);
  const { sun, tree, pot } = useMemo(() => {
    const sheet = (layers: Layer[], side = SIDE / shape.zoom) => (
      <Svg
        width={width}
        height={width}
        viewBox={`${-side / 2} ${POT_DEPTH - side} ${side} ${side}`}
        style={StyleSheet.absoluteFill}
      >
        <Layers layers={layers} />
      </Svg>
    );
    return {
      sun: sheet(
        [
          { d: disc([0, -72], 82), fill: dark ? '#332E21' : '#F8EFD6' },
          { d: disc([0, -72], 87), stroke: dark ? '#4A4129' : '#EBDBAE', strokeWidth: 0.8 },
        ],
        SIDE,
      ),
      tree: sheet(treeLayers(shape)),
      pot: sheet(potLayers(shape)),
    };
  }, [shape, width, dark]);
  return (
    <View aria-hidden style={{ width, height: width }}>
      {sun}
      <Sway rootedAt={(0.5 - (POT_DEPTH * shape.zoom) / SIDE) * width} degrees={1.2}>
        {tree}
      </Sway>
      {pot}
    </View>
  );
}
