import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** Covers its parent and tells where it is touched or stroked. Scrolling may take the touch away. */
export function TouchArea({
  label,
  onTouch,
}: {
  label: string;
  onTouch: (x: number, y: number) => void;
}) {
  const tell = ({ nativeEvent }: GestureResponderEvent) => {
    onTouch(nativeEvent.locationX, nativeEvent.locationY);
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={tell}
      onResponderMove={tell}
    />
  );
}
