import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, PanResponder, Platform, type ViewStyle } from 'react-native';

/** In points: where a touch stops being a tap, and where it counts as a swipe. */
const SLOP = 12;
const SWIPE = 48;
const FULL_DRAG = 240;

/** A browser would otherwise select the text, or take the drag for its own Back. */
const BROWSER_STYLE = Platform.select({
  web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle,
});

interface Props {
  /** 1 for a swipe to the left, which turns forward, and -1 for one to the right. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Leans and fades under a sideways drag, and leaves an upright one to the page. */
export function Swipeable({ onSwipe, children }: Props) {
  // A responder made afresh in mid-drag would forget how far the finger had come.
  const latest = useRef(onSwipe);
  useLayoutEffect(() => {
    latest.current = onSwipe;
  });

  const [drag] = useState(() => new Animated.Value(0));
  const [{ panHandlers }] = useState(() => {
    async function settle() {
      const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : 220;
      Animated.timing(drag, { toValue: 0, duration, useNativeDriver: false }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(SLOP, 2 * Math.abs(dy)),
      onPanResponderMove: (_, { dx }) => drag.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => void settle(),
      onPanResponderRelease(_, { dx }) {
        if (Math.abs(dx) >= SWIPE) {
          latest.current(-Math.sign(dx));
          drag.setValue(-dx);
        }
        void settle();
      },
    });
  });

  const follow = (outputRange: number[]) =>
    drag.interpolate({ inputRange: [-FULL_DRAG, 0, FULL_DRAG], outputRange, extrapolate: 'clamp' });
  const lean = {
    opacity: follow([0.2, 1, 0.2]),
    transform: [{ translateX: follow([-60, 0, 60]) }],
  };
  return (
    <Animated.View {...panHandlers} style={[BROWSER_STYLE, lean]}>
      {children}
    </Animated.View>
  );
}
