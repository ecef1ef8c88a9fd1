import { router } from 'expo-router';
import { useState } from 'react';

import type { Habit } from '../../domain/habits/habit';
import { describeSchedule } from '../../domain/habits/schedule';
import { useDeleteHabitMutation, useSetArchivedMutation } from '../../state/habits';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { ReminderRow } from '../../widgets/reminder-row';
import { HabitHistory } from './habit-history';
import { WithHabit } from './with-habit';

function HabitDetail({ habit }: { habit: Habit }) {
  const { id, name, archived } = habit;
  const [setArchived] = useSetArchivedMutation();
  const [deleteHabit] = useDeleteHabitMutation();
  const [confirming, setConfirming] = useState(false);

  async function leaveAfter(write: Promise<{ error?: unknown }>) {
    setConfirming(false);
    if (!(await write).error) goBack('/habits');
  }

  return (
    <Screen
      parent="/habits"
      eyebrow={archived ? 'Archived' : habit.category}
      title={name}
      subtitle={describeSchedule(habit.schedule)}
      actions={
        <Button kind="plain" label="Edit" onPress={() => router.push(`/habits/${id}/edit`)} />
      }
    >
      <HabitHistory habit={habit} />
      {!archived && <ReminderRow habitId={id} />}
      <Button
        kind="tinted"
        label={archived ? 'Restore' : 'Archive'}
        onPress={() => setArchived({ id, archived: !archived })}
      />
      <Button kind="danger" label="Delete" onPress={() => setConfirming(true)} />
      {confirming && (
        <Dialog
          title={`Delete “${name}”?`}
          message="All its ticks go with it, which may shorten your streak. An archived habit leaves Today and keeps its history."
          onClose={() => setConfirming(false)}
        >
          {!archived && (
            <Button
              label="Archive instead"
              onPress={() => leaveAfter(setArchived({ id, archived: true }))}
            />
          )}
          <Button
            kind="danger"
            label="Delete habit and ticks"
            onPress={() => leaveAfter(deleteHabit(id))}
          />
        </Dialog>
      )}
    </Screen>
  );
}

export function HabitScreen() {
  return <WithHabit>{(habit) => <HabitDetail habit={habit} />}</WithHabit>;
}
