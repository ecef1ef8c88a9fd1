import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../ui/empty-state';
import { useScreenStyles } from '../ui/screen';

/** A whole page for when the router, or the screen under it, cannot be drawn. */
export function FaultPage(props: ComponentProps<typeof EmptyState>) {
  const styles = useScreenStyles();
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={[styles.column, { flexGrow: 1, justifyContent: 'center' }]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}
