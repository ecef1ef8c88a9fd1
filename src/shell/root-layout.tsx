import { DefaultTheme, Redirect, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useServices, useSetting } from '../state/hooks';
import { useTheme } from '../ui/theme';
import { ReminderTaps } from '../widgets/reminder-taps';
import { Notice } from './notice';
import { PrivateScreens } from './private-screens';

function OnboardingGate({ route, children }: { route: string; children: ReactNode }) {
  const onboarded = useSetting('onboarded');
  if (route === 'onboarding') return onboarded ? <Redirect href="/" /> : children;
  return onboarded ? children : <Redirect href="/onboarding" />;
}

export function RootLayout() {
  const { phone } = useServices();
  const { dark, colours } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colours.page } }),
    [dark, colours.page],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <OnboardingGate route={route.name}>{children}</OnboardingGate>
        )}
      />
      <Notice />
      {phone && <PrivateScreens appSwitcher={phone.appSwitcher} />}
      {phone && <ReminderTaps reminders={phone.reminders} />}
    </ThemeProvider>
  );
}
