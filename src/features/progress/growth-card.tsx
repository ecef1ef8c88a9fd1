import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

export const DRAWING_WIDTH = 156;

interface Props {
  title: string;
  /** Where it stands. */
  standing: string;
  /** How it grows, and what comes next. */
  growth: string;
  drawing: ReactNode;
  children?: ReactNode;
}

/** A drawing beside its words, or above them where they would be cramped. */
export function GrowthCard({ title, standing, growth, drawing, children }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Line wrap gap={10} style={styles.centred}>
        <View style={styles.drawing}>{drawing}</View>
        <Column gap={4} style={styles.words}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <Text variant="control" tone="accent">
            {standing}
          </Text>
          <Text variant="caption">{growth}</Text>
          {children}
        </Column>
      </Line>
    </Card>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  card: { paddingHorizontal: 12 },
  centred: { justifyContent: 'center' },
  drawing: { width: DRAWING_WIDTH, alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 126 * textScale },
}));
