import { valibotResolver } from '@hookform/resolvers/valibot';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { latestDayFor, logDraftSchema, type LogDraft } from '../../domain/log/log-entry';
import { useToday } from '../../state/hooks';
import { useDeleteLogEntryMutation, useSaveLogEntryMutation } from '../../state/log';
import { Button, IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useDiscardGuard } from '../../ui/discard-guard';
import { Screen } from '../../ui/screen';
import { LogFields } from './log-fields';

interface Props {
  id: string;
  initial: LogDraft;
  isNew?: boolean;
}

export function LogForm({ id, initial, isNew = false }: Props) {
  const schema = logDraftSchema(latestDayFor(useToday(), initial.day));
  const { control, formState, handleSubmit, setError } = useForm<LogDraft>({
    defaultValues: initial,
    resolver: valibotResolver(schema, undefined, { raw: true }),
  });
  const { dialog, leave } = useDiscardGuard(formState.isDirty, '/log');
  const [saveEntry] = useSaveLogEntryMutation();
  const [deleteEntry] = useDeleteLogEntryMutation();
  const [deleting, setDeleting] = useState(false);

  const save = handleSubmit(async (draft) => {
    const { error } = await saveEntry({ ...draft, id });
    if (!error) leave();
    else if ('field' in error && error.field)
      setError(error.field as keyof LogDraft, { message: error.message });
  });

  async function remove() {
    setDeleting(false);
    const { error } = await deleteEntry(id);
    if (!error) leave();
  }

  return (
    <Screen
      parent="/log"
      title={isNew ? 'Add to the log' : 'Edit entry'}
      actions={
        !isNew && <IconButton label="Delete entry" icon={Trash} onPress={() => setDeleting(true)} />
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <LogFields control={control} isNew={isNew} />
      {dialog}
      {deleting && (
        <Dialog
          title="Delete this entry?"
          message="It will no longer count in your totals."
          onClose={() => setDeleting(false)}
        >
          <Button kind="danger" label="Delete" onPress={remove} />
        </Dialog>
      )}
    </Screen>
  );
}
