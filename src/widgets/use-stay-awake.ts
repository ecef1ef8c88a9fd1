import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState } from 'react';
import { AppState } from 'react-native';

/** A browser may refuse, as when its battery is low. Prayer goes on without it. */
const ignoreRefusal = () => {};

/**
 * Keeps the screen lit until `progress` has not changed for `seconds`, since people do fall asleep
 * at their prayers.
 */
export function useStayAwake(progress: number, seconds: number) {
  const tag = useId();
  const [idleAt, setIdleAt] = useState<number | null>(null);
  const isIdle = idleAt === progress;
  if (idleAt !== null && !isIdle) setIdleAt(null);

  useEffect(() => {
    const timer = setTimeout(() => setIdleAt(progress), seconds * 1000);
    return () => clearTimeout(timer);
  }, [progress, seconds]);

  useEffect(() => {
    if (isIdle) return;
    const hold = () => activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    let held = hold();
    // A browser lets go whenever its tab is hidden.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      subscription.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  }, [isIdle, tag]);
}
