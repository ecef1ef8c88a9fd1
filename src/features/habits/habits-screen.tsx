import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { Habit } from '../../domain/habits/habit';
import { describeSchedule } from '../../domain/habits/schedule';
import { useHabitsQuery, useMoveHabitMutation, useSetArchivedMutation } from '../../state/habits';
import { Button, IconButton } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Loaded } from '../../widgets/loaded';
import { Suggestions } from './suggestions';

const rowOf = (habit: Habit) => ({
  title: habit.name,
  detail: describeSchedule(habit.schedule),
  onPress: () => router.push(`/habits/${habit.id}`),
});

function LiveHabits({ habits, reordering }: { habits: Habit[]; reordering: boolean }) {
  const [moveHabit] = useMoveHabitMutation();
  if (habits.length === 0) return null;
  const arrows = ({ id, name }: Habit, index: number) => (
    <>
      <IconButton
        label={`Move ${name} up`}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => moveHabit({ id, by: -1 })}
      />
      <IconButton
        label={`Move ${name} down`}
        icon={ArrowDown}
        disabled={index === habits.length - 1}
        onPress={() => moveHabit({ id, by: 1 })}
      />
    </>
  );
  return (
    <RowCard>
      {habits.map((habit, index) => (
        <Row key={habit.id} {...rowOf(habit)} beside={reordering && arrows(habit, index)} />
      ))}
    </RowCard>
  );
}

function ArchivedHabits({ habits }: { habits: Habit[] }) {
  const [setArchived] = useSetArchivedMutation();
  if (habits.length === 0) return null;
  return (
    <Section title="Archived">
      <RowCard>
        {habits.map((habit) => (
          <Row
            key={habit.id}
            {...rowOf(habit)}
            beside={
              <Button
                kind="tinted"
                label="Restore"
                aria-label={`Restore ${habit.name}`}
                onPress={() => setArchived({ id: habit.id, archived: false })}
              />
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function HabitsScreen() {
  const query = useHabitsQuery();
  const [reordering, setReordering] = useState(false);
  const live = query.data?.filter((habit) => !habit.archived) ?? [];
  return (
    <Screen
      parent="/"
      title="Habits"
      subtitle="Your plan of life: a few things, done faithfully."
      actions={
        live.length > 1 && (
          <Button
            kind="plain"
            label={reordering ? 'Done' : 'Reorder'}
            onPress={() => setReordering(!reordering)}
          />
        )
      }
      footer={<Button label="New habit" icon={Plus} onPress={() => router.push('/habits/new')} />}
    >
      <Loaded query={query}>
        {(habits) => (
          <>
            <LiveHabits habits={live} reordering={reordering} />
            <Suggestions habits={habits} />
            <ArchivedHabits habits={habits.filter((habit) => habit.archived)} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
