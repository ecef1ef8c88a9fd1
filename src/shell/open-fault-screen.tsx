import { useState } from 'react';

import { isDamage } from '../ports/sql';
import { openSession } from '../state/boot';
import { useAppDispatch } from '../state/hooks';
import { startAgain } from '../state/recovery';
import type { OpenFault } from '../state/session';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { useImport } from '../widgets/backup/use-import';
import { useSaveDatabase } from '../widgets/backup/use-save-database';
import { useTask } from '../widgets/backup/use-task';
import { FaultPage } from './fault-page';

const WORDING = {
  alreadyOpen: {
    title: 'Open in another tab',
    message:
      'To keep your records safe, the app runs in one tab at a time. Close the other one, then try again.',
  },
  newer: {
    title: 'Your records need a newer app',
    message:
      'A newer version of this app saved them. They have not been touched. Update the app to open them.',
  },
  unreadable: {
    title: 'Your records could not be opened',
    message:
      'They have not been touched. Check that the device has free space and lets the app store data, then try again.',
  },
  damaged: {
    title: 'Your records could not be opened',
    message:
      'The file that holds them is damaged, and has been left as it is. Save a copy, since much of it may still be recovered. Then import a backup, if you have one.',
  },
};

function WaysOut() {
  const dispatch = useAppDispatch();
  const saving = useSaveDatabase();
  const importing = useImport();
  const { run, busy, failure } = useTask();
  const [asking, setAsking] = useState(false);

  const question = (
    <Dialog
      title="Start with no records?"
      message="The file that could not be opened is set aside on this device, unchanged. You can save it later from Settings."
      onClose={() => busy || setAsking(false)}
    >
      <Button
        label="Set it aside and start"
        disabled={busy}
        onPress={() => run('The file could not be set aside', () => dispatch(startAgain()))}
      />
    </Dialog>
  );
  return (
    <>
      <Button kind="tinted" label="Save the file" onPress={() => saving.begin()} />
      <Button kind="tinted" label="Import a backup" onPress={importing.begin} />
      <Button kind="plain" label="Start with no records" onPress={() => setAsking(true)} />
      {saving.dialog ?? importing.dialog ?? failure ?? (asking && question)}
    </>
  );
}

export function OpenFaultScreen({ fault: { kind, message } }: { fault: OpenFault }) {
  const dispatch = useAppDispatch();
  return (
    <FaultPage
      {...WORDING[isDamage(message) ? 'damaged' : kind]}
      cause={kind === 'unreadable' ? message : undefined}
    >
      <Button label="Try again" onPress={() => dispatch(openSession())} />
      {kind !== 'alreadyOpen' && <WaysOut />}
    </FaultPage>
  );
}
