import { View } from 'react-native';

import type { NumberedVerse } from '../../domain/bible/numbering';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

/** What stands above a verse that does not simply follow the one before. */
export function VerseBreak({ verse: { afterGap, rubric } }: { verse: NumberedVerse }) {
  const styles = useStyles();
  return (
    <>
      {afterGap && (
        <View accessible role="img" aria-label="Verses are left out here">
          <Text variant="label" tone="quiet" centred style={styles.dots}>
            ···
          </Text>
        </View>
      )}
      {rubric && (
        <Line style={styles.rubric}>
          <View style={styles.rule} />
          <Text variant="rubric" centred style={styles.words}>
            {rubric}
          </Text>
          <View style={styles.rule} />
        </Line>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  dots: { letterSpacing: 8 },
  rubric: { paddingVertical: 8 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colours.line },
  words: { flexShrink: 1 },
}));
