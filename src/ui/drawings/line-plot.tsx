import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';

// The library keeps this much of its height for cursor labels, which are drawn elsewhere here.
const RESERVED = 40;
const GUTTER = 4;
// Two periods are different things, and one should not melt into the other.
const PATH = { isTransitionEnabled: false };

interface Props {
  /** At least two. */
  values: number[];
  /** The value at the top edge. The bottom edge is zero. */
  top: number;
  width: number;
  height: number;
  colour: string;
}

export const LinePlot = memo(function LinePlot({ values, top, width, height, colour }: Props) {
  return (
    <LineChart.Provider
      data={values.map((value, timestamp) => ({ timestamp, value }))}
      yRange={{ min: 0, max: top }}
    >
      <LineChart
        width={width}
        height={height + 2 * GUTTER + RESERVED}
        yGutter={GUTTER}
        style={{ marginTop: -GUTTER }}
      >
        {/* Within the path it would get an unsized canvas, which a browser cuts off at 300 points. */}
        <Svg width={width} height={height + GUTTER} style={StyleSheet.absoluteFill}>
          <LineChart.Gradient key={`${width} ${values.join()}`} color={colour} />
        </Svg>
        <LineChart.Path color={colour} width={2} showInactivePath={false} pathProps={PATH} />
      </LineChart>
    </LineChart.Provider>
  );
});
