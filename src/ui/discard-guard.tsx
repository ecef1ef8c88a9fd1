import { usePreventRemove, type Href } from 'expo-router';
import { useRef, useState } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { goBack } from './go-back';

/**
 * Asks before a form with unsaved changes is left. Render `dialog`, and call `leave` after a
 * save: it goes back once, however many taps called it.
 */
export function useDiscardGuard(dirty: boolean, parent: Href) {
  const [resume, setResume] = useState<(() => void) | null>(null);
  const [released, setReleased] = useState(false);
  const hasLeft = useRef(false);
  const release = usePreventRemove(dirty && !released, ({ repeat }) => setResume(() => repeat));

  function leave(navigate = () => goBack(parent)) {
    if (hasLeft.current) return;
    hasLeft.current = true;
    setReleased(true);
    setResume(null);
    release();
    navigate();
  }

  const dialog = resume && (
    <Dialog title="Discard your changes?" closeLabel="Keep editing" onClose={() => setResume(null)}>
      <Button kind="danger" label="Discard" onPress={() => leave(resume)} />
    </Dialog>
  );
  return { dialog, leave };
}
