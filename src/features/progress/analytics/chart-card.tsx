import { useState } from 'react';
import { View } from 'react-native';

import type { Bucket } from '../../../domain/analytics/periods';
import { axisTop } from '../../../domain/analytics/series';
import { Line } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Axes } from './axes';
import { FigureCard, type FigureCardProps } from './figure-card';
import { Bars, Curve, Cursor, useBarStyles } from './marks';
import { TouchArea } from './touch-area';

interface Series {
  /** For the key, where there are two. */
  name?: string;
  /** One for each bucket that has begun. */
  values: number[];
  describe: (value: number) => string;
}

interface Props extends FigureCardProps {
  /** What the axes measure. */
  axis: string;
  /** Says how to make something appear. */
  empty: string;
  shape: 'line' | 'bars';
  buckets: Bucket[];
  series: [Series] | [Series, Series];
}

export function ChartCard({ axis, empty, shape, buckets, series, ...card }: Props) {
  const bars = useBarStyles();
  const [touched, setTouched] = useState<string>();
  const values = series.map((each) => each.values);
  const highest = Math.max(0, ...values.flat());
  if (highest === 0) return <FigureCard {...card} chart={<Text variant="rubric">{empty}</Text>} />;

  const begun = buckets.slice(0, series[0].values.length);
  const chosen = begun.findIndex(({ name }) => name === touched);
  const figureAt = (index: number) =>
    series.map((each) => each.describe(each.values[index] ?? 0)).join(', ');
  const top = axisTop(highest);
  const Marks = shape === 'line' ? Curve : Bars;

  const chart = (
    <>
      <Text variant={chosen < 0 ? 'caption' : 'control'} aria-live="polite">
        {chosen < 0 ? axis : `${touched} · ${figureAt(chosen)}`}
      </Text>
      <Axes top={top} ticks={buckets.map(({ tick }) => tick)}>
        {(slot) => (
          <>
            {chosen >= 0 && <Cursor slot={slot} chosen={chosen} />}
            <Marks {...{ values, top, slot, chosen }} />
            <TouchArea
              label={`Chart. ${axis}`}
              onTouch={(x) =>
                setTouched((begun[Math.max(0, Math.floor(x / slot))] ?? begun.at(-1))?.name)
              }
            />
          </>
        )}
      </Axes>
      {series.length > 1 && (
        <Line wrap style={{ justifyContent: 'center' }}>
          {series.map(({ name }, index) => (
            <Line key={name} gap={6}>
              <View style={[index ? bars.hollow : bars.solid, { width: 10, height: 12 }]} />
              <Text variant="small">{name}</Text>
            </Line>
          ))}
        </Line>
      )}
    </>
  );
  return (
    <FigureCard
      {...card}
      chart={chart}
      figures={() => begun.map(({ name }, index) => ({ name, figure: figureAt(index) }))}
    />
  );
}
