import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { SwayProps } from './still';

// Over within five seconds, past which WCAG would ask for a way to pause it.
const GUST = [1, -0.5, 0];
const SWING = { duration: 1400, easing: Easing.inOut(Easing.sin) };

/** Leans in one breath of wind each time that its screen comes into view. */
export function Sway({ rootedAt, degrees, delayMs = 0, children }: SwayProps) {
  const lean = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      lean.set(withDelay(delayMs, withSequence(...GUST.map((share) => withTiming(share, SWING)))));
      return () => lean.set(0);
    }, [lean, delayMs]),
  );
  const leaning = useAnimatedStyle(() => ({
    transform: [
      { translateY: rootedAt },
      { rotate: `${lean.get() * degrees}deg` },
      { translateY: -rootedAt },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, leaning]}>
      {children}
    </Animated.View>
  );
}
