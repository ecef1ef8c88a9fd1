import type { MonthTotals } from '../../data/log/entries';
import { formatMonth } from '../../domain/day-format';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CARD_RADIUS, makeStyles } from '../../ui/theme';

function Figure({ count, one, many }: { count: number; one: string; many: string }) {
  return (
    <Column accessible gap={0} style={useStyles().figure}>
      <Text variant="title" tone="accent">
        {count}
      </Text>
      <Text variant="caption" tone="text">
        {count === 1 ? one : many}
      </Text>
    </Column>
  );
}

export function MonthHeading({ month, masses, communions, serviceHours }: MonthTotals) {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={formatMonth(month)} gap={8} style={styles.heading}>
      <Text variant="heading" level={2}>
        {formatMonth(month)}
      </Text>
      <Line wrap gap={8} style={styles.totals}>
        <Figure count={masses} one="Mass" many="Masses" />
        <Figure count={communions} one="Communion" many="Communions" />
        <Figure count={serviceHours} one="Service hour" many="Service hours" />
      </Line>
    </Column>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  heading: { paddingTop: 16, paddingBottom: 4 },
  totals: { padding: 10, borderRadius: CARD_RADIUS, backgroundColor: colours.wash },
  figure: { flexGrow: 1, alignItems: 'center' },
}));
