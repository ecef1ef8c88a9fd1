import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { earlier, type Bucket } from '../../../domain/analytics/periods';
import { eachDay, type Day, type DaySpan } from '../../../domain/day';
import { dayOfMonth, formatDate, formatMonth } from '../../../domain/day-format';
import { plural } from '../../../domain/plural';
import { useHeatMapCelebrationsQuery } from '../../../state/analytics';
import { useSetting } from '../../../state/hooks';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { useTextScale } from '../../../ui/use-text-scale';
import { useWidth } from '../use-width';
import { FigureCard } from './figure-card';
import { DAYS_ACROSS, HeatMap } from './heat-map';
import { TouchArea } from './touch-area';

const NUMBERED_DAYS = [1, 8, 15, 22, 29];

interface Props {
  year: DaySpan;
  months: Bucket[];
  records: Record<Day, number>;
  today: Day;
}

export function HeatMapCard({ year, months, records, today }: Props) {
  const styles = useStyles();
  const scale = useTextScale();
  const { width, onLayout } = useWidth();
  const [touched = '', setTouched] = useState<Day>();
  const celebrations = useHeatMapCelebrationsQuery({
    ...year,
    choice: useSetting('calendar'),
  }).data;
  const rows = useMemo(
    () => months.map(({ first, last }) => eachDay({ first, last: earlier(last, today) })),
    [months, today],
  );
  const [gutter, rowHeight, pitch] = [30 * scale, 18 * scale, width / DAYS_ACROSS];
  const chosenRow = rows.findIndex((days) => days.includes(touched));
  const count = records[touched];
  const feast = celebrations?.[touched];

  const chart = (
    <>
      <View
        onLayout={onLayout}
        style={{ marginLeft: gutter, marginTop: rowHeight, height: rows.length * rowHeight }}
      >
        {NUMBERED_DAYS.map((day) => (
          <Text
            key={day}
            aria-hidden
            variant="small"
            centred
            style={[
              styles.label,
              { top: -rowHeight, left: (day - 0.5) * pitch - gutter / 2, width: gutter },
            ]}
          >
            {day}
          </Text>
        ))}
        {months.map(({ tick }, row) => (
          <Text
            key={tick}
            aria-hidden
            variant="small"
            style={[styles.label, { top: row * rowHeight + 1, left: -gutter }]}
          >
            {tick}
          </Text>
        ))}
        {width > 0 && <HeatMap {...{ rows, records, celebrations, width, rowHeight }} />}
        {chosenRow >= 0 && (
          <View
            style={[
              styles.cursor,
              {
                top: chosenRow * rowHeight - 1,
                left: (dayOfMonth(touched) - 1) * pitch - 2,
                width: pitch + 4,
                height: rowHeight + 2,
              },
            ]}
          />
        )}
        <TouchArea
          label="Chart. Active days, a row for each month"
          onTouch={(x, y) => setTouched(rows[Math.floor(y / rowHeight)]?.[Math.floor(x / pitch)])}
        />
      </View>
      <Text variant={chosenRow < 0 ? 'caption' : 'control'} aria-live="polite">
        {chosenRow < 0
          ? 'An active day takes its liturgical colour, with gold for white. The fuller the day, the stronger its colour.'
          : `${formatDate(touched)}: ${count ? plural(count, 'thing') : 'nothing'} recorded.${feast ? ` ${feast.title} (${feast.colour}).` : ''}`}
      </Text>
    </>
  );

  const figures = () =>
    rows.map((days, row) => ({
      name: months[row]?.name ?? '',
      figure: `${days.filter((day) => records[day]).length} of ${plural(days.length, 'day')}`,
    }));

  return (
    <FigureCard
      title="The year in colour"
      headline={plural(Object.keys(records).length, 'active day')}
      detail={`${formatMonth(year.first)} to ${formatMonth(year.last)}`}
      chart={chart}
      figures={figures}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  label: { position: 'absolute', userSelect: 'none' },
  cursor: { position: 'absolute', borderWidth: 2, borderRadius: 4, borderColor: colours.text },
}));
