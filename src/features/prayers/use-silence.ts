import { useEffect, useState } from 'react';
import { Vibration } from 'react-native';

import { newId } from '../../domain/id';
import { createStopwatch } from '../../domain/prayer/stopwatch';
import { useServices } from '../../state/hooks';
import { useLogPrayerMutation } from '../../state/prayer-sessions';
import { useFinishPrayer } from './use-finish-prayer';

/** Unlike a page of words, silence goes on with the phone locked, up to the chosen `length`. */
export function useSilence(prayerId: string, length: number) {
  const { clock } = useServices();
  const [logPrayer] = useLogPrayerMutation();
  const [{ id, startedAt, stopwatch }] = useState(() => ({
    id: newId(),
    startedAt: new Date(clock.now().epochMs).toISOString(),
    stopwatch: createStopwatch(() => clock.now().epochMs, 0, length),
  }));
  const [seconds, setSeconds] = useState(0);
  const [isPaused, setPaused] = useState(false);
  const isOver = seconds === length;

  useEffect(() => {
    if (isPaused || isOver) return;
    stopwatch.setRunning(true);
    const timer = setInterval(() => setSeconds(Math.min(length, stopwatch.read())), 1000);
    return () => {
      clearInterval(timer);
      stopwatch.setRunning(false);
    };
  }, [isPaused, isOver, length, stopwatch]);

  useEffect(() => {
    if (!isOver) return;
    Vibration.vibrate();
    void logPrayer({ id, startedAt, seconds: length, kind: 'other', refId: prayerId });
  }, [isOver, id, startedAt, length, prayerId, logPrayer]);

  const finish = useFinishPrayer(prayerId, () => ({ id, startedAt, seconds }));
  return { seconds, isOver, isPaused, setPaused, finish };
}
