import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH, PAGE_MARGIN } from '../ui/theme';
import { useTextScale } from '../ui/use-text-scale';

interface Props {
  /** The least width of a cell at the usual size of text. Larger text makes fewer columns. */
  cellWidth: number;
  maxColumns?: number;
  gap?: number;
  children: ReactNode;
}

/** Equal columns across the page. */
export function Grid({ cellWidth, maxColumns = 10, gap = 6, children }: Props) {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const room = Math.min(width, COLUMN_WIDTH) - 2 * PAGE_MARGIN + gap;
  const fitting = Math.floor(room / (cellWidth * textScale + gap));
  const columns = Math.max(1, Math.min(fitting, maxColumns));
  // A hair under the full width, so that rounding never pushes the last cell onto a new line.
  const cell = { width: `${99.99 / columns}%`, padding: gap / 2 } as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        <View style={cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
