import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNotice } from '../../state/hooks';
import { useClearExaminationMutation, useExamination } from '../../state/mercy';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';

const WORDS = {
  empty: {
    title: 'Between you and God',
    detail: 'What you tick is forgotten when the app closes, unless you choose to save it.',
    saveLabel: null,
  },
  unsaved: {
    title: 'Not saved',
    detail:
      'Your ticks are forgotten when the app closes, which a phone may do by itself. Save them if you are going later.',
    saveLabel: 'Save for later',
  },
  saved: {
    title: 'Saved on this device',
    detail:
      'Your ticks are in no backup. Clearing them, or recording your confession, erases them.',
    saveLabel: null,
  },
  changed: {
    title: 'Changed since you saved',
    detail: 'The earlier list stays on this device until you save again or clear it.',
    saveLabel: 'Save changes',
  },
};

/** Says where the ticks are kept, and saves or erases them. */
export function Keeping() {
  const { keeping, save } = useExamination();
  const [clearExamination] = useClearExaminationMutation();
  const [clearing, setClearing] = useState(false);
  const notify = useNotice();
  const { title, detail, saveLabel } = WORDS[keeping];

  async function clear() {
    setClearing(false);
    const { error } = await clearExamination();
    if (!error) notify('Your examination has been erased.');
  }

  return (
    <Card>
      <Line gap={8}>
        <Icon glyph={Lock} tone="quiet" size={16} />
        <Column fill aria-live="polite">
          <Text variant="label">{title}</Text>
        </Column>
      </Line>
      <Text variant="caption">{detail}</Text>
      {keeping !== 'empty' && (
        <Line wrap gap={8} style={styles.buttons}>
          {saveLabel && (
            <Button kind="tinted" label={saveLabel} style={styles.button} onPress={save} />
          )}
          <Button
            kind="danger"
            label="Clear"
            style={styles.button}
            onPress={() => setClearing(true)}
          />
        </Line>
      )}
      {clearing && (
        <Dialog
          title="Clear your examination?"
          message="Every tick is erased, saved or not."
          onClose={() => setClearing(false)}
        >
          <Button kind="danger" label="Erase every tick" onPress={clear} />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: 6 }, button: { flexGrow: 1 } });
