import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { isPractice } from '../../domain/habits/practice';
import { EVERY_DAY } from '../../domain/habits/schedule';
import { newId } from '../../domain/id';
import { HabitForm } from './habit-form';
import { WithHabit } from './with-habit';

/** A prayer's own page fills in `name` and `link`. */
export function NewHabitScreen() {
  const { name, link } = useLocalSearchParams();
  const [id] = useState(newId);
  return (
    <HabitForm
      id={id}
      title="New habit"
      initial={{
        name: typeof name === 'string' ? name : '',
        category: 'prayer',
        link: isPractice(link) ? link : null,
        schedule: EVERY_DAY,
      }}
    />
  );
}

export function EditHabitScreen() {
  return (
    <WithHabit>
      {({ id, name, category, link, schedule }) => (
        <HabitForm id={id} title="Edit habit" initial={{ name, category, link, schedule }} />
      )}
    </WithHabit>
  );
}
