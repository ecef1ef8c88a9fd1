import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';

import type { JournalDraft } from '../../domain/journal/journal-entry';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { goBack } from '../../ui/go-back';
import type { Autosave } from './autosave';

/** Holds the screen until its last words are stored, and asks only if they cannot be. */
export function useSaveBeforeLeaving(autosave: Autosave<JournalDraft>, unsaved: boolean) {
  const [resume, setResume] = useState<(() => void) | null>(null);
  const [released, setReleased] = useState(false);
  const hasLeft = useRef(false);

  function leaveOnce(navigate: () => void) {
    if (hasLeft.current) return;
    hasLeft.current = true;
    setReleased(true);
    setResume(null);
    navigate();
  }

  const release = usePreventRemove(unsaved && !released, async ({ repeat }) => {
    if (await autosave.flush()) leaveOnce(repeat);
    else setResume(() => repeat);
  });
  if (resume && !unsaved) setResume(null);

  const dialog = resume && (
    <Dialog
      title="Leave without saving?"
      message="Your latest changes could not be saved. Copy them somewhere safe before you go."
      closeLabel="Keep writing"
      onClose={() => setResume(null)}
    >
      <Button
        kind="danger"
        label="Leave"
        onPress={() => autosave.pause().then(() => leaveOnce(resume))}
      />
    </Dialog>
  );

  function leave() {
    release();
    leaveOnce(() => goBack('/journal'));
  }
  return { dialog, leave };
}
