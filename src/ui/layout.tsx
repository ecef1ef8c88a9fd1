import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left, and lets its text wrap. */
  fill?: boolean;
}

export function Column({ gap = 12, fill, style, ...props }: Props) {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Line({ gap = 12, fill, wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.line, { gap }, fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
