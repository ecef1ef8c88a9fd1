import { useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';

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
  const [drag] = useState(() => new Animated.Value(0));
  const start = useRef({ x: 0, y: 0 });
  const across = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.pageX - start.current.x;

  function noteStart({ nativeEvent }: GestureResponderEvent) {
    start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isSideways(event: GestureResponderEvent) {
    const down = event.nativeEvent.pageY - start.current.y;
    return Math.abs(across(event)) > Math.max(SLOP, 2 * Math.abs(down));
  }

  async function settle() {
    const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : 220;
    Animated.timing(drag, { toValue: 0, duration, useNativeDriver: false }).start();
  }

  function release(event: GestureResponderEvent) {
    const distance = across(event);
    if (Math.abs(distance) >= SWIPE) {
      onSwipe(-Math.sign(distance));
      drag.setValue(-distance);
    }
    void settle();
  }

  const follow = (outputRange: number[]) =>
    drag.interpolate({ inputRange: [-FULL_DRAG, 0, FULL_DRAG], outputRange, extrapolate: 'clamp' });
  const lean = {
    opacity: follow([0.2, 1, 0.2]),
    transform: [{ translateX: follow([-60, 0, 60]) }],
  };
  return (
    <Animated.View
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSideways}
      // True keeps Android's scroll view from taking the drag back.
      onResponderGrant={() => true}
      onResponderMove={(event) => drag.setValue(across(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => void settle()}
      onResponderRelease={release}
      style={[BROWSER_STYLE, lean]}
    >
      {children}
    </Animated.View>
  );
}
