import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../ui/card';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, useTheme } from '../../ui/theme';

const WIDEST_DRAWING = 156;
const NARROWEST_DRAWING = 112;
const WORDS = 126;
/** The page's margins, the card's edges and the gap. */
const AROUND = 80;

/** On a narrow phone the drawing shrinks, if that keeps it beside its words. */
function useDrawingWidth() {
  const room = useWindowDimensions().width - AROUND - WORDS * useTheme().textScale;
  return room < NARROWEST_DRAWING ? WIDEST_DRAWING : Math.min(room, WIDEST_DRAWING);
}

interface Props {
  title: string;
  /** Where it stands. */
  standing: string;
  /** How it grows, and what comes next. */
  growth: string;
  drawing: (width: number) => ReactNode;
  children?: ReactNode;
}

/** A drawing beside its words, or above them where they would be cramped. */
export function GrowthCard({ title, standing, growth, drawing, children }: Props) {
  const styles = useStyles();
  const width = useDrawingWidth();
  return (
    <Card style={styles.card}>
      <Line wrap gap={10} style={styles.centred}>
        <View style={{ width, alignItems: 'center' }}>{drawing(width)}</View>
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: WORDS * textScale },
}));
