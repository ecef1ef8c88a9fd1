import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A layer that fills its parent and may lean in the wind. */
export interface SwayProps {
  /** How many points below the layer's middle it is held fast. */
  rootedAt: number;
  degrees: number;
  delayMs?: number;
  children: ReactNode;
}

export function Still({ children }: SwayProps) {
  return <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>{children}</View>;
}
