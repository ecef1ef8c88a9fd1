import { useState } from 'react';

import { useAppDispatch } from '../state/hooks';
import { restorePurchases, subscribe } from '../state/subscription';

/** `problem` is the message to show after a purchase or restore that changed nothing. */
export function usePurchase() {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const attempt = (transaction: typeof subscribe, ifRefused: string) => async () => {
    setBusy(true);
    setProblem(null);
    const outcome = await dispatch(transaction());
    setBusy(false);
    if (outcome === 'completed') return true;
    setProblem(
      `Purchase not completed. ${outcome === 'refused' ? ifRefused : 'Nothing has changed.'}`,
    );
    return false;
  };

  return {
    busy,
    problem,
    subscribe: attempt(subscribe, 'It was refused, and nothing has changed.'),
    restore: attempt(restorePurchases, 'There is no current subscription on this device.'),
  };
}
