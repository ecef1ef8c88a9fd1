import { memo } from 'react';
import Svg from 'react-native-svg';

import type { Celebrations } from '../../../data/analytics/calendar';
import type { Day } from '../../../domain/day';
import type { Layer } from '../../../ui/drawings/geometry';
import { Layers } from '../../../ui/drawings/layers';
import { useTheme } from '../../../ui/theme';

export const DAYS_ACROSS = 31;
const DEPTHS = [0.4, 0.6, 0.8, 1];

const GAP = 1.5;

interface Props {
  /** For each month, its days that have come. */
  rows: Day[][];
  records: Record<Day, number>;
  celebrations?: Celebrations;
  width: number;
  rowHeight: number;
}

/** A little lancet window for each day, in its liturgical colour and as deep as the day was full. */
export const HeatMap = memo(function HeatMap({
  rows,
  records,
  celebrations,
  width,
  rowHeight,
}: Props) {
  const { colours } = useTheme();
  const glass = { ...colours.liturgical, white: colours.gilt };
  const fullest = Math.max(1, ...Object.values(records));
  const pitch = width / DAYS_ACROSS;
  const radius = (pitch - GAP) / 2;
  const arch = Math.min(radius, rowHeight / 3);
  const side = rowHeight - arch - 2 * GAP;
  const pane = `v${-side}a${radius} ${arch} 0 0 1 ${2 * radius} 0v${side}Z`;

  const layers = new Map<string, Layer>();
  rows.forEach((days, row) =>
    days.forEach((day, column) => {
      const count = records[day] ?? 0;
      const colour = celebrations?.[day]?.colour;
      const fill = count === 0 ? colours.well : colour ? glass[colour] : colours.outline;
      const opacity = DEPTHS[Math.ceil((count / fullest) * DEPTHS.length) - 1] ?? 1;
      const layer = layers.get(fill + opacity) ?? { d: '', fill, opacity };
      layer.d += `M${column * pitch + GAP / 2} ${(row + 1) * rowHeight - GAP}${pane}`;
      layers.set(fill + opacity, layer);
    }),
  );
  return (
    <Svg width={width} height={rows.length * rowHeight} aria-hidden>
      <Layers layers={[...layers.values()]} />
    </Svg>
  );
});
