import { useState } from 'react';

import { monthOf, monthSpan } from '../../domain/day';
import { monthName } from '../../domain/day-format';
import type { Habit } from '../../domain/habits/habit';
import { isTargeted } from '../../domain/habits/schedule';
import { plural } from '../../domain/plural';
import { useSetTickMutation, useTickedDaysQuery } from '../../state/habits';
import { useToday } from '../../state/hooks';
import { Text } from '../../ui/text';
import { WeekCard } from '../../ui/week-card';
import { DayCell, MonthGrid } from '../../widgets/month-grid';

export function HabitHistory({ habit }: { habit: Habit }) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const ticked = useTickedDaysQuery({ habitId: habit.id, ...monthSpan(month) }).currentData ?? [];
  const [setTick] = useSetTickMutation();
  return (
    <WeekCard style={{ paddingHorizontal: 8 }}>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        lastMonth={monthOf(today)}
        renderDay={(day) => {
          const done = ticked.includes(day);
          return (
            <DayCell
              day={day}
              role="checkbox"
              aria-checked={done}
              marked={done}
              ringed={day <= today && isTargeted(habit.periods, day)}
              disabled={day > today}
              onPress={() => setTick({ habitId: habit.id, day, done: !done })}
            />
          );
        }}
      />
      <Text variant="caption" centred>
        Kept on {plural(ticked.length, 'day')} in {monthName(month)}. A ring marks a day that it was
        due. Tap a day to correct it.
      </Text>
    </WeekCard>
  );
}
