import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { newId } from '../domain/id';
import type { Instant } from '../domain/moment';
import { useServices } from '../state/hooks';

export interface PrayerTime {
  id: string;
  startedAt: Instant;
  seconds: number;
}

/** Counts the time for which this screen is in front of the person. Call the result to read it. */
export function usePrayerTime(resumed?: PrayerTime): () => PrayerTime {
  const { clock } = useServices();
  const [start] = useState(
    () =>
      resumed ?? {
        id: newId(),
        startedAt: new Date(clock.now().epochMs).toISOString(),
        seconds: 0,
      },
  );
  const banked = useRef(start.seconds);
  const runningSince = useRef<number | null>(null);

  const elapsed = useCallback(() => {
    const now = clock.now().epochMs;
    return banked.current + Math.max(0, now - (runningSince.current ?? now)) / 1000;
  }, [clock]);

  useFocusEffect(
    useCallback(() => {
      function setRunning(running: boolean) {
        banked.current = elapsed();
        runningSince.current = running ? clock.now().epochMs : null;
      }
      setRunning(true);
      const subscription = AppState.addEventListener('change', (state) =>
        setRunning(state === 'active'),
      );
      return () => {
        subscription.remove();
        setRunning(false);
      };
    }, [clock, elapsed]),
  );

  return useCallback(
    () => ({ id: start.id, startedAt: start.startedAt, seconds: Math.round(elapsed()) }),
    [start, elapsed],
  );
}
