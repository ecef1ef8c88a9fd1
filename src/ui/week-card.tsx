import type { ComponentProps } from 'react';

import { Card } from './card';
import { useWeekRowStyle } from './use-week-row-style';

/** The card's two borders, in points. */
const BORDERS_WIDTH = 2;

/** A card that widens into the page margins when it is too narrow for a row of seven days. */
export function WeekCard({ style, ...props }: ComponentProps<typeof Card>) {
  const weekRowStyle = useWeekRowStyle(BORDERS_WIDTH);
  return <Card {...props} style={[weekRowStyle, style]} />;
}
