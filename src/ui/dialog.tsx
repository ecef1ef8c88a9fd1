import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { Button } from './button';
import { Modal } from './modal';
import { Text } from './text';
import { makeStyles } from './theme';
import { useWeekRowStyle } from './use-week-row-style';

interface Props {
  title: string;
  message?: string;
  /** The label of the last button, which closes the dialog. */
  closeLabel?: string;
  onClose: () => void;
  /** The other buttons, or any content. */
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, closeLabel = 'Cancel', onClose, children }: Props) {
  const styles = useStyles();
  // The date picker's grid must fit, because the scroll view clips its content.
  const { minWidth } = useWeekRowStyle();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { minWidth }]}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
          {children}
          <Button kind="plain" label={closeLabel} onPress={onClose} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.scrim,
  },
  panel: {
    flexGrow: 0,
    width: '94%',
    maxWidth: 400,
    maxHeight: '86%',
    borderRadius: 22,
    backgroundColor: colours.card,
  },
  content: { gap: 12, padding: 20, paddingBottom: 12 },
}));
