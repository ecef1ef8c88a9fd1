import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { JournalDraft } from '../../domain/journal/journal-entry';
import { plainText } from '../../domain/journal/journal-text';
import { useDeleteJournalEntryMutation, useSaveJournalEntryMutation } from '../../state/journal';
import { createAutosave, type SaveState } from './autosave';

/** A new entry has a row only while it has words. An older one goes only by being deleted. */
export function useAutosave(id: string, initial: JournalDraft, isNew: boolean) {
  const [saveEntry] = useSaveJournalEntryMutation();
  const [deleteEntry] = useDeleteJournalEntryMutation();
  const [state, setState] = useState<SaveState>({ unsaved: false, failure: null });

  async function write(draft: JournalDraft) {
    const unwritten = isNew && plainText(draft.bodyHtml) === '';
    const { error } = await (unwritten ? deleteEntry(id) : saveEntry({ ...draft, id }));
    return error ? (error.message ?? '') : null;
  }
  const [autosave] = useState(() => createAutosave(initial, write, setState));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void autosave.flush());
    return () => {
      subscription.remove();
      void autosave.flush();
    };
  }, [autosave]);

  return { autosave, ...state };
}
