import { createContext, use, useState } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Modal as NativeModal, type ModalProps } from 'react-native';

/** True while the app lock covers the screen. */
export const CoveredContext = createContext(false);

/** The newest modal is drawn on top, so one that opens under the app lock waits for it to lift. */
export function Modal(props: Omit<ModalProps, 'visible'>) {
  const covered = use(CoveredContext);
  const [visible, setVisible] = useState(!covered);
  if (!visible && !covered) setVisible(true);
  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
      visible={visible}
    />
  );
}
