import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../domain/plural';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { useTextScale } from '../../../ui/use-text-scale';
import { useWidth } from '../use-width';

export const PLOT_HEIGHT = 112;

interface Props {
  top: number;
  /** A name for each slot along the bottom. As many are shown as fit. */
  ticks: string[];
  /** Is given the width of one slot. */
  children: (slot: number) => ReactNode;
}

export function Axes({ top, ticks, children }: Props) {
  const styles = useStyles();
  const scale = useTextScale();
  const { width, onLayout } = useWidth();
  const widthOf = (letters: number) => (letters * 8 + 6) * scale;
  const gutter = widthOf(Math.max(2, formatCount(top).length));
  const tickWidth = widthOf(Math.max(...ticks.map((tick) => tick.length)));
  const slot = width / ticks.length;
  const stride = Math.ceil(tickWidth / slot);

  return (
    <View
      onLayout={onLayout}
      style={[styles.plot, { marginLeft: gutter, marginTop: 10 * scale, marginBottom: 22 * scale }]}
    >
      {[0, 0.5, 1].map((share) => (
        <View key={share} aria-hidden style={[styles.rule, { bottom: share * PLOT_HEIGHT }]}>
          <Text
            variant="small"
            style={[styles.value, { left: -gutter - 6, width: gutter, top: -8 * scale }]}
          >
            {formatCount(share * top)}
          </Text>
        </View>
      ))}
      {width > 0 &&
        ticks.map((tick, index) => {
          const left = (index + 0.5) * slot - tickWidth / 2;
          if (index % stride > 0 || left + tickWidth > width + 14) return null;
          return (
            <Text
              key={index}
              aria-hidden
              variant="small"
              centred
              style={[styles.tick, { left, width: tickWidth }]}
            >
              {tick}
            </Text>
          );
        })}
      {width > 0 && children(slot)}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  plot: { height: PLOT_HEIGHT },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colours.line },
  value: { position: 'absolute', textAlign: 'right', userSelect: 'none' },
  tick: { position: 'absolute', top: PLOT_HEIGHT + 6, userSelect: 'none' },
}));
