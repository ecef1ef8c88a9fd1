import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { usualCategoryOf } from '../../domain/habits/habit';
import { isPractice } from '../../domain/habits/practice';
import { EVERY_DAY } from '../../domain/habits/schedule';
import { newId } from '../../domain/id';
import { HabitForm } from './habit-form';
import { WithHabit } from './with-habit';

/** A prayer's own page fills in `name` and `link`. */
export function NewHabitScreen() {
  const { name, link: wanted } = useLocalSearchParams();
  const [id] = useState(newId);
  const link = isPractice(wanted) ? wanted : null;
  return (
    <HabitForm
      id={id}
      title="New habit"
      initial={{
        name: typeof name === 'string' ? name : '',
        category: usualCategoryOf(link),
        link,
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
