import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap={10} style={styles.section}>
      <Text variant="eyebrow" level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 12 } });
