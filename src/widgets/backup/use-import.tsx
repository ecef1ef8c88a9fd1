import { useState } from 'react';

import { hasRecords } from '../../domain/backup/summary';
import { formatDate } from '../../domain/day-format';
import { chooseBackup, restoreBackup, type ImportPreview } from '../../state/backup';
import { useAppDispatch, useNotice } from '../../state/hooks';
import { startAgain } from '../../state/recovery';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { SummaryTable } from './summary-table';
import { useTask } from './use-task';

const REPLACING = {
  title: 'Replace your records?',
  action: 'Replace my records',
  consequence:
    'It replaces your records and settings. You can bring them back until the next import or Erase.',
};
const RESTORING = { title: 'Restore this backup?', action: 'Restore', consequence: '' };
const RECOVERING = {
  ...RESTORING,
  consequence: 'The file that could not be opened is set aside on this device, unchanged.',
};

/** Choosing a file, seeing what it holds and importing it. Render `dialog` somewhere. */
export function useImport() {
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const { run, busy, failure } = useTask();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  const begin = () =>
    run('Backup could not be read', async () => setPreview(await dispatch(chooseBackup())));

  function question({ backup, altered, incoming, present }: ImportPreview) {
    const replaced = present && hasRecords(present) ? present : undefined;
    const { title, action, consequence } = replaced ? REPLACING : present ? RESTORING : RECOVERING;
    const confirm = () =>
      run('Backup could not be imported', async () => {
        await dispatch(present ? restoreBackup(backup) : startAgain(backup));
        setPreview(null);
        notify('The backup has been imported.');
      });
    return (
      <Dialog
        title={title}
        message={`This backup was made on ${formatDate(backup.day)}. ${consequence}`}
        onClose={() => busy || setPreview(null)}
      >
        {altered && (
          <Text tone="danger">
            The file has been edited or damaged since then. Some records may be wrong or missing.
          </Text>
        )}
        <SummaryTable incoming={incoming} present={replaced} />
        <Button label={busy ? 'Importing…' : action} disabled={busy} onPress={confirm} />
      </Dialog>
    );
  }

  return { begin, reading: busy && !preview, dialog: failure ?? (preview && question(preview)) };
}
