import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Phone } from '../ports/phone';
import { useSetting } from '../state/hooks';
import { CoveredContext } from '../ui/modal';
import { AppLockCover } from './app-lock-cover';
import { lockKeeper } from './app-lock-keeper';

/** Covers the app and leaves it mounted, so that nothing typed is lost. */
export function AppLock({ phone, children }: { phone: Phone; children: ReactNode }) {
  const enabled = useSetting('appLock');
  const [lockedAtLaunch] = useState(enabled);
  const [locked, setLocked] = useState(enabled);
  const [keeper] = useState(() => lockKeeper(phone, setLocked));

  useEffect(() => (enabled ? keeper.watch() : undefined), [enabled, keeper]);
  useEffect(() => {
    if (lockedAtLaunch) void keeper.unlock();
  }, [lockedAtLaunch, keeper]);

  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={[styles.app, locked && styles.unseen]}>
        <CoveredContext value={locked}>{children}</CoveredContext>
      </View>
      {locked && <AppLockCover onUnlock={keeper.unlock} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // The cover has a window of its own, which may be drawn a frame later.
  unseen: { opacity: 0 },
});
