import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Zero until measured. A screen hidden behind another has no width, and keeps its last. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setWidth(layout.width);
  }
  return { width, onLayout };
}
