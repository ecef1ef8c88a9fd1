import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Place } from '../../../data/prayer/places';
import type { Devotion } from '../../../domain/prayer/devotion';
import { api } from '../../../state/api';
import { useAppDispatch } from '../../../state/hooks';
import { prayerPlacesApi } from '../../../state/prayer-places';
import { nextPaint } from '../../../widgets/next-paint';
import { usePrayerTime } from '../../../widgets/use-prayer-time';
import { useStayAwake } from '../../../widgets/use-stay-awake';

/** Time enough to ponder a mystery. After it, the phone has been put down. */
const LONGEST_ON_A_BEAD = 5 * 60;

const { savePrayerPlace, finishDevotion } = prayerPlacesApi.endpoints;

const feelBead = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
const feelTurn = () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);

/** Where the person is in a devotion. Each move is saved, and going on from the end logs it. */
export function usePlace({ kind, id, steps }: Devotion, saved: Place | null) {
  const dispatch = useAppDispatch();
  const resumed = saved && saved.step < steps.length ? saved : undefined;
  const readTime = usePrayerTime(resumed?.time, LONGEST_ON_A_BEAD);
  const [index, setIndex] = useState(resumed?.step ?? 0);
  const [secondsLogged, setSecondsLogged] = useState<number | null>(null);
  // Taps may come faster than renders, and the buttons need not redraw for each bead.
  const latest = useRef({ index, isFinishing: false });
  useStayAwake(index, LONGEST_ON_A_BEAD);

  const finish = useCallback(async () => {
    latest.current.isFinishing = true;
    const time = readTime();
    const { error } = await dispatch(finishDevotion.initiate({ devotion: { kind, id }, time }));
    latest.current.isFinishing = !error;
    if (error) return;
    feelTurn();
    setSecondsLogged(time.seconds);
  }, [dispatch, readTime, kind, id]);

  const move = useCallback(
    (by: 1 | -1) => {
      const step = latest.current.index + by;
      if (step < 0 || latest.current.isFinishing) return;
      if (step === steps.length) return void finish();
      latest.current.index = step;
      setIndex(step);
      (steps[step]?.turn ? feelTurn : feelBead)();

      const place = { devotion: { kind, id }, step, time: readTime() };
      void nextPaint().then(() => dispatch(savePrayerPlace.initiate(place, { track: false })));
    },
    [dispatch, finish, readTime, kind, id, steps],
  );

  useEffect(() => () => void dispatch(api.util.invalidateTags(['Prayer'])), [dispatch]);

  return {
    index,
    secondsLogged,
    next: useCallback(() => move(1), [move]),
    back: useCallback(() => move(-1), [move]),
  };
}
