import { useEffect, useState, type ComponentProps } from 'react';

import { Button } from '../ui/button';

const SETTLING_MS = 1000;

/**
 * Records that its page was read or prayed. It lets fingers pass for a moment at first, since it may
 * stand just where the button that opened the page did, and a tap is often repeated.
 */
export function RecordButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} style={!settled && { pointerEvents: 'none' }} />;
}
