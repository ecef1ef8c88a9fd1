import { useEffect, useState } from 'react';

import type * as Parts from './reanimated';

/** Fetches the parts that need Reanimated, once the screen has been drawn without them. */
export function useReanimated(wanted = true) {
  const [parts, setParts] = useState<typeof Parts>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (wanted) import('./reanimated').then(setParts, () => setFailed(true));
  }, [wanted]);
  return { parts: wanted ? parts : undefined, failed };
}
