import { AppState } from 'react-native';

import type { Clock } from '../ports/clock';
import { utcOffsetMinutes } from './utc-offset';

const untilNextMinute = () => 60_000 - (Date.now() % 60_000);

/** The zone is read afresh each time, so a change shows on resuming or within the minute. */
export const systemClock: Clock = {
  now() {
    const epochMs = Date.now();
    return { epochMs, utcOffsetMinutes: utcOffsetMinutes(epochMs) };
  },

  subscribe(listener) {
    let timer = setTimeout(tick, untilNextMinute());
    function tick() {
      clearTimeout(timer);
      timer = setTimeout(tick, untilNextMinute());
      listener();
    }
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') tick();
    });
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  },
};
