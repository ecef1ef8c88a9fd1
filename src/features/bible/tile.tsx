import { View } from 'react-native';

import { makeStyles } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/touchable';

/** A book or chapter, gilded from the foot as far as it has been read, and framed when whole. */
export function Tile({
  fraction,
  style,
  children,
  ...props
}: TouchableProps & { fraction: number }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.tile, fraction === 1 && styles.whole, style]}>
      {fraction > 0 && (
        <View testID="gilding" style={[styles.gilding, { height: `${fraction * 100}%` }]} />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, dark }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  whole: { borderWidth: 2, borderColor: colours.liturgical.white },
  gilding: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: 2,
    opacity: dark ? 0.38 : 0.5,
    backgroundColor: colours.gilt,
  },
}));
