import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import {
  addMonths,
  eachDay,
  monthOf,
  monthSpan,
  weekSpan,
  type Day,
  type Month,
} from '../domain/day';
import {
  dayOfMonth,
  formatMonth,
  formatWeekdayDate,
  weekdayName,
  WEEKDAYS,
} from '../domain/day-format';
import { IconButton } from '../ui/button';
import { Column, Line } from '../ui/layout';
import { Text } from '../ui/text';
import { makeStyles, useTheme } from '../ui/theme';
import { Touchable, type TouchableProps } from '../ui/touchable';
import { useWeekRowStyle } from '../ui/use-week-row-style';
import { Swipeable } from './liturgy/swipeable';

interface Props {
  month: Month;
  onChangeMonth: (month: Month) => void;
  lastMonth?: Month;
  renderDay: (day: Day) => ReactNode;
}

function weeksOf(month: Month): Day[][] {
  const { first, last } = monthSpan(month);
  const days = eachDay({ first: weekSpan(first).first, last: weekSpan(last).last });
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

export function MonthGrid({ month, onChangeMonth, lastMonth, renderDay }: Props) {
  const weekRowStyle = useWeekRowStyle();
  const isLast = lastMonth !== undefined && month >= lastMonth;
  const turn = (step: number) => {
    if (step < 0 || !isLast) onChangeMonth(addMonths(month, step));
  };
  return (
    <Column gap={2} style={weekRowStyle}>
      <Line gap={0}>
        <IconButton label="Previous month" icon={ChevronLeft} onPress={() => turn(-1)} />
        <Column fill>
          <Text variant="heading" centred aria-live="polite">
            {formatMonth(month)}
          </Text>
        </Column>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          disabled={isLast}
          onPress={() => turn(1)}
        />
      </Line>
      <Line gap={0} aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Column key={weekday} fill>
            <Text variant="small" centred>
              {weekdayName(weekday).charAt(0)}
            </Text>
          </Column>
        ))}
      </Line>
      <Swipeable onSwipe={turn}>
        {weeksOf(month).map((week) => (
          <Line key={week[0]} gap={0} style={{ alignItems: 'stretch' }}>
            {week.map((day) => (
              <Column key={day} fill>
                {monthOf(day) === month && renderDay(day)}
              </Column>
            ))}
          </Line>
        ))}
      </Swipeable>
    </Column>
  );
}

const LARGEST_SCALE = 1.5;

/** Seven columns cannot reflow, so their text stops growing before its neighbours touch. */
export function CellText({
  size = 14,
  style,
  ...props
}: ComponentProps<typeof Text> & { size?: number }) {
  const scale = Math.min(useTheme().textScale, LARGEST_SCALE);
  return (
    <Text
      variant="control"
      maxFontSizeMultiplier={LARGEST_SCALE / scale}
      {...props}
      style={[{ fontSize: size * scale, lineHeight: (size + 6) * scale }, style]}
    />
  );
}

/** A date in a circle, filled when `marked`. */
export function DayCell({
  day,
  marked,
  ringed,
  ...props
}: TouchableProps & { day: Day; marked: boolean; ringed?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={formatWeekdayDate(day)} {...props}>
      <View style={[styles.disc, ringed && styles.ringed, marked && styles.marked]}>
        <CellText tone={marked ? 'onAccent' : 'text'}>{dayOfMonth(day)}</CellText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 34,
    minHeight: 34,
    borderRadius: 30,
  },
  ringed: { borderWidth: 1, borderColor: colours.outline },
  marked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
