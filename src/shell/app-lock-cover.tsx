import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Modal } from '../ui/modal';
import { makeStyles, PAGE_MARGIN } from '../ui/theme';

export function AppLockCover({ onUnlock }: { onUnlock: () => void }) {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  const page = (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon={LockKeyhole}
        title="The app is locked"
        message="Open it as you open your phone."
      />
      <Button label="Unlock" onPress={onUnlock} />
    </ScrollView>
  );
  // iOS refuses a second modal while a dialog is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{page}</FullWindowOverlay>
  ) : (
    <Modal aria-label="App lock" onRequestClose={() => BackHandler.exitApp()}>
      {page}
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 64,
  },
}));
