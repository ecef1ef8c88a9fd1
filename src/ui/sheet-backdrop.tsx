import { StyleSheet, View } from 'react-native';

/** What lies behind a panel. A tap on it closes the panel; keyboards and screen readers pass it by. */
export function Backdrop({ colour, onPress }: { colour?: string; onPress: () => void }) {
  return (
    <View
      aria-hidden
      testID="backdrop"
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or a browser would send the tap's click on to whatever the panel covered.
        event.preventDefault();
        onPress();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: colour }]}
    />
  );
}
