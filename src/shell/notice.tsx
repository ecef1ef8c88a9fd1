import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { session } from '../state/session';
import { IconButton } from '../ui/button';
import { Column, Line } from '../ui/layout';
import { Text } from '../ui/text';
import { CARD_RADIUS, makeStyles } from '../ui/theme';

const SHOWN_FOR_MS = 8000;

/** Stands at the top, where neither the keyboard nor a screen's main button is. */
export function Notice() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.session.notice);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => dispatch(session.actions.noticeDismissed()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  if (!notice) return null;
  return (
    <Line role="alert" gap={4} style={[styles.notice, { top: top + 56 }]}>
      <Column fill>
        <Text>{notice.message}</Text>
      </Column>
      <IconButton
        label="Dismiss"
        icon={X}
        onPress={() => dispatch(session.actions.noticeDismissed())}
      />
    </Line>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 480,
    padding: 6,
    paddingLeft: 16,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.wash,
    boxShadow: '0 6px 24px #00000033',
  },
}));
