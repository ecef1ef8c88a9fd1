import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { newId } from '../domain/id';
import { createStopwatch, type PrayerTime } from '../domain/prayer/stopwatch';
import { useServices } from '../state/hooks';

const LONGEST_ON_A_PAGE = 15 * 60;

/**
 * Counts the time for which this screen is in front of the person. Call the result to read it.
 * At most `longestSilence` seconds count between two readings.
 */
export function usePrayerTime(
  resumed?: PrayerTime,
  longestSilence = LONGEST_ON_A_PAGE,
): () => PrayerTime {
  const { clock } = useServices();
  const [{ id, startedAt, stopwatch }] = useState(() => {
    const nowMs = () => clock.now().epochMs;
    return {
      id: resumed?.id ?? newId(),
      startedAt: resumed?.startedAt ?? new Date(nowMs()).toISOString(),
      stopwatch: createStopwatch(nowMs, resumed?.seconds ?? 0, longestSilence),
    };
  });

  useFocusEffect(
    useCallback(() => {
      stopwatch.setRunning(true);
      const subscription = AppState.addEventListener('change', (state) =>
        stopwatch.setRunning(state === 'active'),
      );
      return () => {
        subscription.remove();
        stopwatch.setRunning(false);
      };
    }, [stopwatch]),
  );

  return useCallback(
    () => ({ id, startedAt, seconds: stopwatch.read() }),
    [id, startedAt, stopwatch],
  );
}
