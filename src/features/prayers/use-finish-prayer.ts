import { useRef } from 'react';

import type { PrayerTime } from '../../domain/prayer/stopwatch';
import { useNotice } from '../../state/hooks';
import { useLogPrayerMutation } from '../../state/prayer-sessions';
import { goBack } from '../../ui/go-back';

/** Logs the prayer and leaves its page, once however often it is pressed. */
export function useFinishPrayer(prayerId: string, readTime: () => PrayerTime) {
  const notify = useNotice();
  const [logPrayer] = useLogPrayerMutation();
  const isFinishing = useRef(false);

  return async function finish() {
    if (isFinishing.current) return;
    isFinishing.current = true;
    const { error } = await logPrayer({ ...readTime(), kind: 'other', refId: prayerId });
    isFinishing.current = !error;
    if (error) return;
    notify('Your prayer is recorded.');
    goBack('/prayers');
  };
}
