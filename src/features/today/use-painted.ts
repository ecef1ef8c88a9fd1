import { startTransition, useEffect, useState } from 'react';

import { nextPaint } from '../../widgets/next-paint';

/** False in the first frame, so that launch does not wait for what is out of sight. */
export function usePainted() {
  const [painted, setPainted] = useState(false);
  useEffect(() => void nextPaint().then(() => startTransition(() => setPainted(true))), []);
  return painted;
}
