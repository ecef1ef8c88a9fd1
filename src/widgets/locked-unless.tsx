import { useState, type ComponentProps } from 'react';

import { Locked } from './locked';

/** A record is never locked away, and removing it does not throw the person off its screen. */
export function LockedUnless({
  recorded,
  ...lock
}: ComponentProps<typeof Locked> & { recorded: boolean }) {
  const [wasRecorded] = useState(recorded);
  return wasRecorded ? lock.children : <Locked {...lock} />;
}
