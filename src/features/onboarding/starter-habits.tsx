import { useState } from 'react';

import type { HabitDraft } from '../../domain/habits/habit';
import { STARTER_HABITS } from '../../domain/habits/suggestions';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { CalendarChoiceSummary } from '../../widgets/liturgy/calendar-choice-summary';

export function StarterHabits({ onFinish }: { onFinish: (habits: readonly HabitDraft[]) => void }) {
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  return (
    <Screen
      eyebrow="A plan of life"
      title="Where will you begin?"
      subtitle="Choose any of these, or none. You can change them later."
      actions={<Button kind="plain" label="Skip" onPress={() => onFinish([])} />}
      footer={
        <Button
          label="Begin"
          onPress={() => onFinish(STARTER_HABITS.filter(({ name }) => chosen[name]))}
        />
      }
    >
      <RowCard>
        {STARTER_HABITS.map(({ name, purpose }) => (
          <CheckRow
            key={name}
            title={name}
            detail={purpose}
            checked={chosen[name] ?? false}
            onChange={(checked) => setChosen({ ...chosen, [name]: checked })}
          />
        ))}
      </RowCard>
      <Section title="Your parish’s calendar">
        <CalendarChoiceSummary />
      </Section>
    </Screen>
  );
}
