import { useCallback, useRef } from 'react';

import type { VerseKey } from '../../../domain/scripture/verse-key';
import { useKeepReadingPlaceMutation } from '../../../state/bible';

const NO_RESULT = { selectFromResult: () => ({}) };

/**
 * Saves the place without delay, since the app may be closed at any moment. Of the places that
 * pass while one is being written, only the last is.
 */
export function usePlaceKeeper() {
  const [keepPlace] = useKeepReadingPlaceMutation(NO_RESULT);
  const place = useRef({ wanted: 0, written: 0, writing: false });
  return useCallback(
    async (key: VerseKey) => {
      const state = place.current;
      state.wanted = key;
      if (state.writing) return;
      state.writing = true;
      while (state.written !== state.wanted) {
        state.written = state.wanted;
        await keepPlace(state.written);
      }
      state.writing = false;
    },
    [keepPlace],
  );
}
