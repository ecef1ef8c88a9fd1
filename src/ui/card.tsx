import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { CARD_RADIUS, makeStyles } from './theme';
import { Touchable } from './touchable';

/** With `onPress` the whole card is one button. */
export function Card({
  onPress,
  style,
  ...props
}: Pick<ViewProps, 'children' | 'aria-label'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a hairline between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: {
    paddingHorizontal: 16,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  padded: { paddingVertical: 14, gap: 6 },
  divider: { height: 1, backgroundColor: colours.line },
}));
