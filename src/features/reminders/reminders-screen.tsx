import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { Platform } from 'react-native';

import type { Habit } from '../../domain/habits/habit';
import type { Reminder, ReminderOwner } from '../../domain/reminders/reminder';
import { useHabitsQuery } from '../../state/habits';
import { useServices, useToday } from '../../state/hooks';
import { useRemindedRunTitleQuery, useRemindersQuery } from '../../state/reminders';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { ReminderPermission } from '../../widgets/reminder-permission';
import { ReminderRow } from '../../widgets/reminder-row';

interface RunProps {
  owner: ReminderOwner;
  kind: 'novena' | 'plan';
  id: string;
}

function RunReminder({ owner, kind, id }: RunProps) {
  const { data: title } = useRemindedRunTitleQuery({ kind, id });
  return (
    <ReminderRow {...owner} listedAs={title ?? (kind === 'novena' ? 'Novena' : 'Reading plan')} />
  );
}

function ReminderList({ habits, reminders }: { habits: Habit[]; reminders: Reminder[] }) {
  const { phone } = useServices();
  const live = habits.filter((habit) => !habit.archived);
  const runs = reminders.flatMap(({ id, owner, subject }) =>
    subject.kind === 'habit' ? [] : <RunReminder key={id} owner={owner} {...subject} />,
  );
  return (
    <>
      {reminders.length > 0 && <ReminderPermission />}
      <Section title="Habits">
        {live.map(({ id, name }) => (
          <ReminderRow key={id} habitId={id} listedAs={name} />
        ))}
        {live.length === 0 && (
          <Button kind="tinted" label="Add a habit" onPress={() => router.push('/habits/new')} />
        )}
      </Section>
      <Section title="Novenas and reading plans">
        {runs}
        <Text variant="caption">
          Once you have begun a novena or a plan, you can set its reminder on its own page.
        </Text>
      </Section>
      {Platform.OS === 'android' && (
        <Section title="If reminders come late">
          <Text variant="caption">
            Android may hold one back for up to an hour, until you allow “Alarms & reminders” for
            this app.
          </Text>
          <Button
            kind="tinted"
            label="Open the phone’s settings"
            onPress={() => phone?.reminders.openSystemSettings()}
          />
        </Section>
      )}
    </>
  );
}

function PhoneReminders() {
  const habits = useHabitsQuery();
  const reminders = useRemindersQuery(useToday());
  return (
    <Loaded query={habits}>
      {(all) => (
        <Loaded query={reminders}>{(set) => <ReminderList habits={all} reminders={set} />}</Loaded>
      )}
    </Loaded>
  );
}

export function RemindersScreen() {
  const { phone } = useServices();
  return (
    <Screen
      parent="/settings"
      title="Reminders"
      subtitle={phone ? 'They stay silent for what you have already done.' : undefined}
    >
      {phone ? (
        <PhoneReminders />
      ) : (
        <EmptyState
          icon={Bell}
          title="Reminders ring on phones only"
          message="A browser would need a server to wake it, and this app has none. Set your reminders in the app for iPhone or Android."
        />
      )}
    </Screen>
  );
}
