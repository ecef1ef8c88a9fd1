import { View } from 'react-native';

import type { Summary } from '../../domain/backup/summary';
import { formatCount } from '../../domain/plural';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

/** What a backup holds, beside what it would replace. */
export function SummaryTable({ incoming, present }: { incoming: Summary; present?: Summary }) {
  const styles = useStyles();
  return (
    <View role="table" aria-label="What the backup holds">
      <Line role="row" wrap gap={4} style={styles.row}>
        <Text role="columnheader" variant="caption" style={styles.label}>
          Records
        </Text>
        {present && (
          <Text role="columnheader" variant="caption" style={styles.count}>
            Now
          </Text>
        )}
        <Text role="columnheader" variant="caption" style={styles.count}>
          Backup
        </Text>
      </Line>
      {incoming.map(({ label, count }, index) => (
        <Line key={label} role="row" wrap gap={4} style={styles.row}>
          <Text role="rowheader" variant="caption" tone="text" style={styles.label}>
            {label}
          </Text>
          {present && (
            <Text role="cell" variant="caption" style={styles.count}>
              {formatCount(present[index]?.count ?? 0)}
            </Text>
          )}
          <Text role="cell" variant="control" style={styles.count}>
            {formatCount(count)}
          </Text>
        </Line>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours, textScale }) => ({
  row: {
    justifyContent: 'flex-end',
    paddingVertical: 5,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  // Large text gives each label a line of its own, above its figures.
  label: { flexGrow: 1, flexBasis: textScale > 1.2 ? '100%' : 0 },
  count: { minWidth: 56 * textScale, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
