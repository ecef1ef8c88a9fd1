import { Screen } from '../../ui/screen';
import { CalendarFields } from '../../widgets/liturgy/calendar-fields';

export function CalendarSettingsScreen() {
  return (
    <Screen
      parent="/settings"
      title="Your parish’s calendar"
      subtitle="So that you read what you will hear at Mass"
    >
      <CalendarFields />
    </Screen>
  );
}
