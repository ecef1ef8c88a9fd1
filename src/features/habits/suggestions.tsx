import { isSameName, type Habit } from '../../domain/habits/habit';
import { describeSchedule } from '../../domain/habits/schedule';
import { PLAN_OF_LIFE } from '../../domain/habits/suggestions';
import { newId } from '../../domain/id';
import { useSaveHabitMutation } from '../../state/habits';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

export function Suggestions({ habits }: { habits: Habit[] }) {
  const [saveHabit] = useSaveHabitMutation();
  const untaken = PLAN_OF_LIFE.filter(
    ({ name, link }) =>
      !habits.some((habit) => isSameName(habit.name, name) || (link && habit.link === link)),
  );
  if (untaken.length === 0) return null;
  return (
    <Section title="Suggestions">
      <RowCard>
        {untaken.map(({ purpose, ...draft }) => (
          <Row
            key={draft.name}
            title={draft.name}
            detail={`${purpose}. ${describeSchedule(draft.schedule)}.`}
            beside={
              <Button
                kind="tinted"
                label="Add"
                aria-label={`Add ${draft.name}`}
                onPress={() => saveHabit({ ...draft, id: newId() })}
              />
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}
