import { useMemo, type ReactNode } from 'react';

import type { LiturgicalColour } from '../../domain/liturgy/colour';
import { createTheme, ThemeContext, useTheme } from '../../ui/theme';

/** Gives what it holds the accent of another day than today. */
export function InColour({ colour, children }: { colour?: LiturgicalColour; children: ReactNode }) {
  const outer = useTheme();
  const theme = useMemo(
    () =>
      colour && colour !== outer.dayColour ? createTheme({ ...outer, dayColour: colour }) : outer,
    [outer, colour],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
