import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { AppSwitcher } from '../ports/phone';
import { useSetting } from '../state/hooks';

const ALWAYS_PRIVATE = /^\/(journal|mercy|novenas)/;

/** Hides what is confided in the app switcher, and with the app lock every screen. */
export function PrivateScreens({ appSwitcher }: { appSwitcher: AppSwitcher }) {
  const path = usePathname();
  const hidden = useSetting('appLock') || ALWAYS_PRIVATE.test(path);
  useEffect(() => {
    if (!hidden) return;
    void appSwitcher.setHidden(true);
    return () => void appSwitcher.setHidden(false);
  }, [hidden, appSwitcher]);
  return null;
}
