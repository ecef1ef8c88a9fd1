import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { readVerseRef } from '../../domain/journal/verse-ref';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { TextField } from '../../ui/field';

interface Props {
  verseRef: string | null;
  onChange: (verseRef: string | null) => void;
}

function VerseDialog({ verseRef, onChange, onClose }: Props & { onClose: () => void }) {
  const [typed, setTyped] = useState(verseRef ?? '');
  const [error, setError] = useState<string>();

  function choose(text: string) {
    const read = readVerseRef(text);
    setError(read.problem);
    if (read.problem) return;
    onClose();
    if (read.verseRef !== verseRef) onChange(read.verseRef);
  }

  return (
    <Dialog title="A verse for this entry" onClose={onClose}>
      <TextField
        label="Reference"
        hint="Such as John 3:16 or Psalm 23:1-4"
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => choose(typed)}
        error={error}
      />
      <Button label="Use this verse" onPress={() => choose(typed)} />
      {verseRef ? (
        <Button kind="tinted" label="Remove the verse" onPress={() => choose('')} />
      ) : null}
    </Dialog>
  );
}

export function VerseButton({ verseRef, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        kind="tinted"
        label={verseRef || 'Verse'}
        aria-label={verseRef ? `Verse: ${verseRef}` : 'Add a verse'}
        icon={verseRef ? BookOpen : Plus}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <VerseDialog verseRef={verseRef} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
