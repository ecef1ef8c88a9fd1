import { useState } from 'react';

import { exportBackup } from '../../state/backup';
import { useAppDispatch, useNotice, useToday } from '../../state/hooks';
import { useChangeSettingsMutation } from '../../state/settings';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { useTask } from './use-task';

/** Saying what a backup holds, and exporting it. Render `dialog` somewhere. */
export function useExport() {
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const today = useToday();
  const [changeSettings] = useChangeSettingsMutation();
  const { run, busy, failure } = useTask();
  const [step, setStep] = useState<'warning' | 'offered' | null>(null);
  const close = () => busy || setStep(null);

  function finish() {
    setStep(null);
    notify('Backup exported. Keep a copy away from this device.');
    void changeSettings({ lastExportDay: today });
  }

  const save = () =>
    run('Backup could not be exported', async () => {
      if ((await dispatch(exportBackup())) === 'saved') finish();
      else setStep('offered');
    });

  const dialogs = {
    warning: (
      <Dialog
        title="Export a backup"
        message="The file holds your journal and your other records in readable form. Anyone who has it can read them, so keep it somewhere private."
        onClose={close}
      >
        <Text tone="quiet">Your examination of conscience is never included.</Text>
        <Button label={busy ? 'Exporting…' : 'Export'} disabled={busy} onPress={save} />
      </Dialog>
    ),
    // A cancelled share sheet must not count as a backup, and only the person knows.
    offered: (
      <Dialog
        title="Did you save the file?"
        message="The app cannot see where it went."
        closeLabel="No"
        onClose={close}
      >
        <Button label="Yes, it is saved" onPress={finish} />
      </Dialog>
    ),
  };
  return { begin: () => setStep('warning'), dialog: failure ?? (step && dialogs[step]) };
}
