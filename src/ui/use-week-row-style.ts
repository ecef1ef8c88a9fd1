import { useWindowDimensions, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from './theme';

/** The width of seven touch targets in one row, in points. */
const WEEK_ROW_WIDTH = 7 * TOUCH_TARGET;

/**
 * Returns a style that fills the parent, and overflows its padding equally on both sides when the
 * parent is narrower than `WEEK_ROW_WIDTH + extraWidth`. It never exceeds the window's width.
 */
export function useWeekRowStyle(extraWidth = 0): ViewStyle {
  const windowWidth = useWindowDimensions().width;
  return {
    alignSelf: 'center',
    width: '100%',
    minWidth: Math.min(windowWidth, WEEK_ROW_WIDTH + extraWidth),
  };
}
