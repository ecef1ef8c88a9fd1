import { AppState, Platform } from 'react-native';

import type { AppSwitcher } from '../ports/phone';

const FULL_BLUR = 1;

export const appSwitcher: AppSwitcher = {
  async setHidden(hidden) {
    const capture = await import('expo-screen-capture');
    if (Platform.OS === 'ios') {
      return hidden
        ? capture.enableAppSwitcherProtectionAsync(FULL_BLUR)
        : capture.disableAppSwitcherProtectionAsync();
    }
    // Android has one flag for the switcher and for screenshots.
    return hidden ? capture.preventScreenCaptureAsync() : capture.allowScreenCaptureAsync();
  },

  subscribe(listener) {
    let away = AppState.currentState === 'background';
    // On iOS "inactive" is only a system sheet over the app, such as Face ID's own.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== (away ? 'active' : 'background')) return;
      away = !away;
      listener(away ? 'left' : 'returned');
    });
    return () => subscription.remove();
  },
};
