import { useServices } from '../state/hooks';
import { useAskToRemindMutation, useRemindersAllowedQuery } from '../state/reminders';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';

/** Explains a refusal for as long as it stands. */
export function ReminderPermission() {
  const { phone } = useServices();
  const { data: allowed } = useRemindersAllowedQuery();
  const [ask] = useAskToRemindMutation();
  if (allowed !== false) return null;

  // iOS lists no switch for an app that has never asked.
  async function allow() {
    if (!(await ask()).data) await phone?.reminders.openSystemSettings();
  }

  return (
    <Card>
      <Column gap={10}>
        <Column role="alert" gap={4}>
          <Text variant="label">Reminders cannot ring yet</Text>
          <Text variant="caption">
            Notifications are turned off for this app. Your times are kept, and will ring once you
            allow notifications in your phone’s settings.
          </Text>
        </Column>
        <Button kind="tinted" label="Allow notifications" onPress={allow} />
      </Column>
    </Card>
  );
}
