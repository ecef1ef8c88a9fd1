import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../ui/empty-state';
import { Column } from '../ui/layout';
import { useScreenStyles } from '../ui/screen';
import { Text } from '../ui/text';

interface Props {
  title: string;
  message: string;
  /** The system's own words, for whoever is asked to help. */
  cause?: string;
  /** The ways out. */
  children: ReactNode;
}

/** A whole page for when the router, or the screen under it, cannot be drawn. */
export function FaultPage({ title, message, cause, children }: Props) {
  const screen = useScreenStyles();
  return (
    <ScrollView
      role="main"
      style={screen.page}
      contentContainerStyle={[screen.column, styles.page]}
    >
      <EmptyState icon={LifeBuoy} title={title} message={message} level={1} />
      <Column gap={10}>{children}</Column>
      {cause ? (
        <Text variant="small" centred selectable style={styles.cause}>
          {cause}
        </Text>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The safe area's provider is inside the router, so the padding must clear any status bar.
  page: { flexGrow: 1, justifyContent: 'center', maxWidth: 420, paddingTop: 64, paddingBottom: 64 },
  cause: { marginTop: 20 },
});
