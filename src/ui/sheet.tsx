import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Column, Line } from './layout';
import { Modal } from './modal';
import { Backdrop } from './sheet-backdrop';
import { Text } from './text';
import { COLUMN_WIDTH, makeStyles, PAGE_MARGIN, useTheme } from './theme';

// One height only: below its highest, the sheet would not scroll by wheel or keyboard.
const HEIGHTS = ['84%'];
const MOTION = { duration: 260 };

// The library's own background and handle announce themselves as sliders.
function Paper({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().paper]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface Props {
  title: string;
  subtitle?: string | null;
  onClose: () => void;
  /** One of the library's scrollables. */
  children: ReactNode;
}

/** Open for as long as it is rendered. It brings Reanimated, so reach it only through `import()`. */
export function Sheet({ title, subtitle, onClose, children }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const risen = useRef(false);
  // Until it has risen, the sheet ignores a request to slide away.
  const close = () => (risen.current ? sheet.current?.close() : onClose());
  return (
    <Modal transparent aria-label={title} onRequestClose={close}>
      <GestureHandlerRootView style={styles.root}>
        <Backdrop colour={colours.scrim} onPress={close} />
        <View onAccessibilityEscape={close} style={styles.column}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            snapPoints={HEIGHTS}
            topInset={top}
            animationConfigs={MOTION}
            enableDynamicSizing={false}
            enablePanDownToClose
            enableOverDrag={false}
            // Attached, it has a clipped frame that a browser scrolls to reach a rising control.
            detached
            backgroundComponent={Paper}
            handleComponent={Handle}
            onChange={() => (risen.current = true)}
            onClose={onClose}
          >
            <Line style={styles.head}>
              <Column fill gap={0}>
                <Text variant="heading" level={2}>
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </Column>
              <IconButton label="Close" icon={X} onPress={close} />
            </Line>
            {children}
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  root: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  paper: {
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    backgroundColor: colours.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colours.line,
  },
  head: {
    paddingLeft: PAGE_MARGIN,
    paddingRight: 8,
    paddingTop: 2,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
}));
