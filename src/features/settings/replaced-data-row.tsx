import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import type { Day } from '../../domain/day';
import { formatDate } from '../../domain/day-format';
import { undoImport, useDiscardReplacedMutation } from '../../state/backup';
import { useAppDispatch, useNotice } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Row } from '../../ui/row';
import { useTask } from '../../widgets/backup/use-task';

export function ReplacedDataRow({ day }: { day: Day }) {
  const dispatch = useAppDispatch();
  const notify = useNotice();
  const [discard] = useDiscardReplacedMutation();
  const { run, busy, failure } = useTask();
  const [question, setQuestion] = useState<'bringBack' | 'discard' | null>(null);
  const close = () => busy || setQuestion(null);

  const bringBack = () =>
    run('The data could not be brought back', async () => {
      await dispatch(undoImport());
      setQuestion(null);
      notify('The replaced data is back.');
    });

  const dialogs = {
    bringBack: (
      <Dialog
        title="Bring back the replaced data?"
        message={`Your records and settings return to how they were when they were replaced, on ${formatDate(day)}. What is here now is kept in their place, so you can change your mind.`}
        onClose={close}
      >
        <Button
          label={busy ? 'Bringing it back…' : 'Bring it back'}
          disabled={busy}
          onPress={bringBack}
        />
        <Button
          kind="danger"
          label="Delete it instead"
          disabled={busy}
          onPress={() => setQuestion('discard')}
        />
      </Dialog>
    ),
    discard: (
      <Dialog
        title="Delete the replaced data?"
        message="It can never be brought back. Your present records stay as they are."
        onClose={close}
      >
        <Button kind="danger" label="Delete" onPress={() => discard().finally(close)} />
      </Dialog>
    ),
  };
  return (
    <>
      <Row
        icon={Undo2}
        title="Bring back the replaced data"
        detail={`Replaced ${formatDate(day)}`}
        onPress={() => setQuestion('bringBack')}
      />
      {failure ?? (question && dialogs[question])}
    </>
  );
}
