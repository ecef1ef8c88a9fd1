import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { formatDate } from '../../domain/day-format';
import { eraseAllData } from '../../state/backup';
import { useAppDispatch, useSetting } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTask } from '../../widgets/backup/use-task';

/** Once the records are gone, the root layout returns to onboarding. */
export function EraseRow() {
  const dispatch = useAppDispatch();
  const lastExportDay = useSetting('lastExportDay');
  const { run, busy, failure } = useTask();
  const [asking, setAsking] = useState(false);

  const question = (
    <Dialog
      title="Erase all data?"
      message="Your habits, journal, examination of conscience, progress and settings will be removed from this device. This cannot be undone."
      onClose={() => busy || setAsking(false)}
    >
      <Text tone="quiet">
        Your subscription is kept, and so is any file that you have exported.
      </Text>
      <Text variant="label">
        {lastExportDay
          ? `Your last backup is from ${formatDate(lastExportDay)}.`
          : 'You have never exported a backup.'}
      </Text>
      <Button
        kind="danger"
        label={busy ? 'Erasing…' : 'Erase everything'}
        disabled={busy}
        onPress={() => run('Your data could not be erased', () => dispatch(eraseAllData()))}
      />
    </Dialog>
  );
  return (
    <>
      <Row
        leading={<Icon glyph={Trash} tone="danger" />}
        title="Erase all data"
        detail="Remove everything from this device"
        onPress={() => setAsking(true)}
      />
      {failure ?? (asking && question)}
    </>
  );
}
