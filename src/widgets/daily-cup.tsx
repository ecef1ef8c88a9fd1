import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Cup } from '../ui/drawings/cup';
import { useMotionAllowed } from '../ui/drawings/use-motion-allowed';
import { useTheme } from '../ui/theme';

const POURING_MS = 1100;

const StillCup = memo(Cup);

/** Plain animation frames: fetching Reanimated would slow either start-up or the first tick. */
function usePoured(fill: number) {
  const moving = useMotionAllowed();
  const [level, setLevel] = useState(fill);
  const reached = useRef(fill);
  useEffect(() => {
    const from = reached.current;
    if (from === fill) return;
    let begun: number | undefined;
    let frame = requestAnimationFrame(function pour(time) {
      begun ??= time;
      const left = moving ? Math.max(0, 1 - (time - begun) / POURING_MS) : 0;
      reached.current = fill + (from - fill) * left ** 3;
      setLevel(reached.current);
      if (left > 0) frame = requestAnimationFrame(pour);
    });
    return () => cancelAnimationFrame(frame);
  }, [fill, moving]);
  return level;
}

/** `fill` is from 0 to 1, and `size` is the height in points. */
export function DailyCup({ fill, size }: { fill: number; size: number }) {
  const { dark } = useTheme();
  const level = usePoured(fill);
  return (
    <View accessible role="img" aria-label={`Daily Cup, ${Math.round(fill * 100)}% full`}>
      <StillCup fill={level} size={size} dark={dark} />
    </View>
  );
}
