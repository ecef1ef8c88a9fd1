import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { Day } from '../../domain/day';
import { formatWeekdayDate } from '../../domain/day-format';
import { checklist } from '../../domain/habits/checklist';
import type { Habit } from '../../domain/habits/habit';
import { useTalliesQuery } from '../../state/habits';
import { Button } from '../../ui/button';
import { Card, RowCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { keepingLast, Loaded } from '../../widgets/loaded';
import { CupCard } from './cup-card';
import { HabitRow } from './habit-row';
import { usePainted } from './use-painted';

const ROWS_IN_VIEW = 8;

function NoHabits() {
  return (
    <Card>
      <EmptyState
        title="Begin with one small thing"
        message="A short prayer each morning is enough."
      >
        <Button label="Add your first habit" icon={Plus} onPress={() => router.push('/habits')} />
      </EmptyState>
    </Card>
  );
}

export function DailyHabits({ habits, today }: { habits: Habit[]; today: Day }) {
  const [chosenDay, chooseDay] = useState(today);
  const rowCount = usePainted() ? Infinity : ROWS_IN_VIEW;
  return (
    <Loaded query={keepingLast(useTalliesQuery(chosenDay))}>
      {({ day, tallies }) => {
        const items = checklist(habits, tallies, day);
        return (
          <>
            <CupCard
              habits={habits}
              items={items}
              day={day}
              today={today}
              onChooseDay={chooseDay}
            />
            {day !== today && (
              <Text variant="eyebrow" aria-live="polite">
                Correcting {formatWeekdayDate(day)}
              </Text>
            )}
            {items.length === 0 ? (
              <NoHabits />
            ) : (
              <RowCard>
                {items.slice(0, rowCount).map((item) => (
                  <HabitRow key={item.habit.id} {...item} day={day} isToday={day === today} />
                ))}
                <Button kind="plain" label="Manage habits" onPress={() => router.push('/habits')} />
              </RowCard>
            )}
          </>
        );
      }}
    </Loaded>
  );
}
