import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// One listener serves every caller: react-native-web tells handlers apart by their source text,
// so with one each, an unmounting component would remove another's.
const readers = new Set<() => void>();
let listening = false;
let allowed = false;

function hear(reduced: boolean) {
  allowed = !reduced;
  readers.forEach((reader) => reader());
}

function subscribe(reader: () => void) {
  if (!listening) {
    listening = true;
    AccessibilityInfo.addEventListener('reduceMotionChanged', hear);
    void AccessibilityInfo.isReduceMotionEnabled().then(hear);
  }
  readers.add(reader);
  return () => void readers.delete(reader);
}

/** False under "reduce motion", and until the system has answered. */
export const useMotionAllowed = () => useSyncExternalStore(subscribe, () => allowed);
