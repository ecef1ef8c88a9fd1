import { useState } from 'react';
import { View } from 'react-native';

import type { Day } from '../../domain/day';
import type { JournalDraft } from '../../domain/journal/journal-entry';
import { useDeleteJournalEntryMutation } from '../../state/journal';
import { Button } from '../../ui/button';
import { Column, Line } from '../../ui/layout';
import { ScreenFrame, useScreenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { makeStyles, PAGE_MARGIN } from '../../ui/theme';
import { DeleteButton } from './delete-button';
import { EntryBody } from './entry-body';
import { EntryHeading } from './entry-heading';
import { useAutosave } from './use-autosave';
import { useSaveBeforeLeaving } from './use-save-before-leaving';

/** With less height than this, as above a keyboard, the heading gives way to the writing. */
const ROOM_FOR_HEADING = 520;

interface Props {
  id: string;
  day: Day;
  initial: JournalDraft;
  isNew: boolean;
  isStored: boolean;
}

export function OpenEntry({ id, day, initial, isNew, isStored }: Props) {
  const styles = useStyles();
  const { listColumn } = useScreenStyles();
  const { autosave, unsaved, failure } = useAutosave(id, initial, isNew);
  const { dialog, leave } = useSaveBeforeLeaving(autosave, unsaved);
  const [deleteEntry] = useDeleteJournalEntryMutation();
  // The keyboard would hide a verse before it had been read.
  const [writing, setWriting] = useState(isNew && !initial.verseRef);
  const [cramped, setCramped] = useState(false);

  async function remove() {
    await autosave.pause();
    const { error } = await deleteEntry(id);
    if (error) await autosave.resume();
    else leave();
  }

  return (
    <ScreenFrame
      parent="/journal"
      bar={
        failure === null && (
          <Text variant="caption" numberOfLines={1}>
            Saved as you write
          </Text>
        )
      }
      actions={
        writing && cramped ? (
          <Button kind="plain" label="Done" onPress={() => setWriting(false)} />
        ) : (
          isStored && <DeleteButton onDelete={remove} />
        )
      }
    >
      <View
        style={listColumn}
        onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < ROOM_FOR_HEADING)}
      >
        <EntryHeading day={day} autosave={autosave} hidden={writing && cramped} />
        {failure !== null && (
          <Line style={styles.failure}>
            <Column fill gap={0} role="alert" aria-live="assertive">
              <Text variant="label" tone="danger">
                Not saved yet
              </Text>
              <Text variant="caption" numberOfLines={3}>
                Your words are still here. {failure}
              </Text>
            </Column>
            <Button kind="tinted" label="Try again" onPress={autosave.flush} />
          </Line>
        )}
        <EntryBody autosave={autosave} writing={writing} onWriting={setWriting} />
      </View>
      {dialog}
    </ScreenFrame>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  failure: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colours.danger,
    backgroundColor: colours.card,
  },
}));
