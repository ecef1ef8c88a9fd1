import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../ui/button';
import { Column, Line } from '../ui/layout';
import { Modal } from '../ui/modal';
import { Backdrop } from '../ui/sheet-backdrop';
import { makeStyles } from '../ui/theme';

/** Hangs under the top bar, with no scrim over the text that it changes. */
export function ReadingSizePanel({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal transparent aria-label="Text size" onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <View style={[styles.panel, { marginTop: top + 56 }]}>
        <Line>
          <Column fill>{children}</Column>
          <Button kind="tinted" label="Done" onPress={onClose} />
        </Line>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  panel: {
    alignSelf: 'center',
    width: '94%',
    maxWidth: 400,
    padding: 8,
    borderRadius: 30,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
    boxShadow: '0 6px 24px #00000033',
  },
}));
