import { memo } from 'react';
import { View } from 'react-native';

import { addDays, eachDay, weekdayOf, type Day } from '../../domain/day';
import { formatWeekdayDate, weekdayName } from '../../domain/day-format';
import { countTargeted } from '../../domain/habits/checklist';
import type { Habit } from '../../domain/habits/habit';
import { cupFill } from '../../domain/progress/rules';
import { useTicksByDayQuery } from '../../state/habits';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWeekRowStyle } from '../../ui/use-week-row-style';

interface Props {
  habits: Habit[];
  chosen: Day;
  today: Day;
  onChoose: (day: Day) => void;
}

/** The last seven days. Choosing one lets its ticks be corrected. */
export const WeekStrip = memo(function WeekStrip({ habits, chosen, today, onChoose }: Props) {
  const styles = useStyles();
  const weekRowStyle = useWeekRowStyle();
  const week = { first: addDays(today, -6), last: today };
  const { ticks } = useTicksByDayQuery(week, { selectFromResult: ({ data }) => ({ ticks: data }) });
  return (
    <Line role="radiogroup" aria-label="Day to tick" gap={0} style={weekRowStyle}>
      {eachDay(week).map((day) => {
        const done = ticks?.[day] ?? 0;
        // Ticks on a day that asked for none still show.
        const fill = cupFill(done, countTargeted(habits, day) || done);
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={day === chosen}
            aria-label={`${formatWeekdayDate(day)}, ${done} done`}
            onPress={() => onChoose(day)}
            style={[styles.day, day === chosen && styles.chosen]}
          >
            <View style={[styles.disc, fill > 0 && styles.begun]}>
              <View style={[styles.filled, { height: `${fill * 100}%` }]} />
            </View>
            <Text variant="small" tone={day === chosen ? 'text' : 'quiet'}>
              {weekdayName(weekdayOf(day)).charAt(0)}
            </Text>
          </Touchable>
        );
      })}
    </Line>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  day: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 7, paddingBottom: 4, borderRadius: 10 },
  chosen: { backgroundColor: colours.well },
  disc: {
    width: 16,
    height: 16,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colours.outline,
  },
  begun: { borderColor: colours.gilt },
  filled: { backgroundColor: colours.gilt },
}));
