import { View } from 'react-native';

import { useReanimated } from '../../../widgets/use-reanimated';
import { makeStyles, useTheme } from '../../../ui/theme';
import { PLOT_HEIGHT } from './axes';

const DOT = 12;

interface Props {
  /** A list for each series. */
  values: number[][];
  top: number;
  slot: number;
  /** The index that was touched, or -1. */
  chosen: number;
}

export function Cursor({ slot, chosen }: Pick<Props, 'slot' | 'chosen'>) {
  return <View style={[useStyles().cursor, { left: chosen * slot, width: slot }]} />;
}

export function Bars({ values, top, slot }: Props) {
  const styles = useBarStyles();
  const width = Math.min(18, (slot * 0.72) / values.length);
  return values.flatMap((series, order) =>
    series.map((value, index) => {
      if (value === 0) return null;
      const left = (index + 0.5) * slot + (order - values.length / 2) * width;
      const height = Math.max(3, (value / top) * PLOT_HEIGHT);
      return (
        <View
          key={`${order} ${index}`}
          style={[
            order ? styles.hollow : styles.solid,
            { position: 'absolute', bottom: 0, left, width, height },
          ]}
        />
      );
    }),
  );
}

/** A line with a dot on the touched value, or else the latest. A lone value is only its dot. */
export function Curve(props: Props) {
  const {
    values: [values = []],
    top,
    slot,
    chosen,
  } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  const { parts, failed } = useReanimated();
  if (failed) return <Bars {...props} />;

  const dotted = chosen < 0 ? values.length - 1 : chosen;
  const dot = {
    left: (dotted + 0.5) * slot - DOT / 2,
    bottom: ((values[dotted] ?? 0) / top) * PLOT_HEIGHT - DOT / 2,
  };
  return (
    <>
      {parts && values.length > 1 && (
        <View aria-hidden style={[styles.curve, { left: slot / 2 }]}>
          <parts.LinePlot
            values={values}
            top={top}
            width={slot * (values.length - 1)}
            height={PLOT_HEIGHT}
            colour={colours.accent}
          />
        </View>
      )}
      <View style={[styles.dot, dot]} />
    </>
  );
}

/** The second series is hollow, so that colour is not all that tells the two apart. */
export const useBarStyles = makeStyles(({ colours }) => {
  const rounded = { borderTopLeftRadius: 3, borderTopRightRadius: 3 };
  return {
    solid: { ...rounded, backgroundColor: colours.accent },
    hollow: {
      ...rounded,
      borderWidth: 1.5,
      borderColor: colours.liturgical.violet,
      backgroundColor: colours.card,
    },
  };
});

const useStyles = makeStyles(({ colours }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 3,
    backgroundColor: colours.well,
  },
  curve: { position: 'absolute', top: 0, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.accent,
  },
}));
