import { useEffect, useEffectEvent } from 'react';

/** In a browser: the arrow keys, and the space bar or Enter unless a control has the focus. */
export function useStepKeys(enabled: boolean, onBack: () => void, onNext: () => void) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const { key, target, repeat, altKey, ctrlKey, metaKey } = event;
    if (altKey || ctrlKey || metaKey) return;
    const isOnControl = target instanceof Element && target.closest('button') !== null;
    const goesOn = key === 'ArrowRight' || (!isOnControl && (key === ' ' || key === 'Enter'));
    if (!goesOn && key !== 'ArrowLeft') return;
    event.preventDefault();
    if (!repeat) (goesOn ? onNext : onBack)();
  });

  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [enabled]);
}
