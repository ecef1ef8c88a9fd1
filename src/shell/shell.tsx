import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useHabitsQuery, useTalliesQuery } from '../state/habits';
import { useAppSelector, useSetting, useToday } from '../state/hooks';
import { useLiturgicalDay } from '../state/liturgy';
import { FONT_FILES } from '../ui/fonts';
import { createTheme, ThemeContext } from '../ui/theme';
import { OpenFaultScreen } from './open-fault-screen';

/** Holds the splash screen until the first frame can be drawn in its own type and colour. */
export function Shell({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useAppSelector((state) => state.session.ready);
  const fault = useAppSelector((state) => state.session.fault);
  const downloading = useAppSelector((state) => state.session.contentDownload !== null);
  const day = useToday();
  const today = useLiturgicalDay(day);

  const [shown, setShown] = useState(false);
  // With these in hand, Today is drawn in one pass.
  const skip = !ready || shown;
  const records = [useHabitsQuery(undefined, { skip }), useTalliesQuery(day, { skip })];
  const hasRecords = ready && !records.some(({ isLoading }) => isLoading);
  const settled = fault !== null || (hasRecords && (downloading || !today.isFetching));
  if (!shown && settled && (fontsLoaded || fontError)) setShown(true);
  useEffect(() => {
    if (shown) hideSplash();
  }, [shown]);

  const system = useColorScheme();
  const chosen = useSetting('theme');
  const dark = (chosen === 'system' ? system : chosen) === 'dark';
  const dayColour = today.data?.colour ?? 'white';
  const textScale = useSetting('textScale');
  const readingSize = useSetting('readingSize');
  const theme = useMemo(
    () => createTheme({ dark, dayColour, textScale, readingSize }),
    [dark, dayColour, textScale, readingSize],
  );

  if (!shown) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {fault ? <OpenFaultScreen fault={fault} /> : children}
    </ThemeContext>
  );
}
