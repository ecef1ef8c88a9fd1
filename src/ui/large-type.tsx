import { useMemo, type ReactNode } from 'react';

import { createTheme, ThemeContext, useTheme } from './theme';

const POINTS_LARGER = 4;

/** Enlarges Scripture and prayers, for reading at arm's length in a dim church. */
export function LargeType({ children }: { children: ReactNode }) {
  const outer = useTheme();
  const theme = useMemo(
    () => createTheme({ ...outer, readingSize: outer.readingSize + POINTS_LARGER }),
    [outer],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
