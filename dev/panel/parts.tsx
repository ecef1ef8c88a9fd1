import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

// The panel keeps out of the app's design system, so that nobody mistakes it for the app.
export const colours = { ground: '#1E2430', control: '#394356', text: '#F2F5FA' };

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text style={styles.text}>{title}</Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

interface KeyProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function Key({ label, onPress, disabled }: KeyProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.control, (pressed || disabled) && styles.dimmed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export const styles = StyleSheet.create({
  section: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { color: colours.text, fontSize: 13 },
  control: {
    minHeight: 44,
    minWidth: 44,
    paddingHorizontal: 10,
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colours.control,
  },
  dimmed: { opacity: 0.6 },
});
