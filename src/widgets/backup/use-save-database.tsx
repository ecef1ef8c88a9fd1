import { useState } from 'react';

import { useAppDispatch } from '../../state/hooks';
import { saveDatabaseFile } from '../../state/recovery';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useTask } from './use-task';

/** Saving `user.db`, or a named file that was set aside. Render `dialog` somewhere. */
export function useSaveDatabase() {
  const dispatch = useAppDispatch();
  const { run, busy, failure } = useTask();
  const [file, setFile] = useState<{ name?: string } | null>(null);

  const save = () =>
    run('The file could not be saved', async () => {
      await dispatch(saveDatabaseFile(file?.name));
      setFile(null);
    });

  const warning = file && (
    <Dialog
      title="Save the file?"
      message="This is an SQLite database, from which someone skilled may recover your records. It holds your journal and, unlike a backup, any examination of conscience that you saved. Keep it somewhere private."
      onClose={() => busy || setFile(null)}
    >
      <Button label="Save" disabled={busy} onPress={save} />
    </Dialog>
  );
  return { begin: (name?: string) => setFile({ name }), dialog: failure ?? warning };
}
