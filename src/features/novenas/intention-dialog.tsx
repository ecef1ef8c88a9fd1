import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { TextField } from '../../ui/field';

interface Props {
  title: string;
  saved?: string;
  error?: { message?: string };
  onClose: () => void;
  /** The buttons that keep what was typed. */
  children: (intention: string) => ReactNode;
}

export function IntentionDialog({ title, saved = '', error, onClose, children }: Props) {
  const [intention, setIntention] = useState(saved);
  const [leaving, setLeaving] = useState(false);
  const changed = intention.trim() !== saved;
  return leaving ? (
    <Dialog
      title="Discard your changes?"
      closeLabel="Keep editing"
      onClose={() => setLeaving(false)}
    >
      <Button kind="danger" label="Discard" onPress={onClose} />
    </Dialog>
  ) : (
    <Dialog title={title} onClose={changed ? () => setLeaving(true) : onClose}>
      <TextField
        multiline
        label="Intention"
        hint="Optional and private. It is shown only on this novena’s pages."
        placeholder="For whom, or for what, are you praying?"
        value={intention}
        onChangeText={setIntention}
        error={error?.message}
      />
      {children(intention)}
    </Dialog>
  );
}
