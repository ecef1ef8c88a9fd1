import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Habit } from '../../domain/habits/habit';
import { useHabitsQuery } from '../../state/habits';
import { NotFound } from '../../ui/not-found';
import { Loaded } from '../../widgets/loaded';

/** Finds the habit that the address names. */
export function WithHabit({ children }: { children: (habit: Habit) => ReactNode }) {
  const { id } = useLocalSearchParams();
  return (
    <Loaded query={useHabitsQuery()}>
      {(habits) => {
        const habit = habits.find((candidate) => candidate.id === id);
        return habit ? children(habit) : <NotFound what="habit" parent="/habits" />;
      }}
    </Loaded>
  );
}
