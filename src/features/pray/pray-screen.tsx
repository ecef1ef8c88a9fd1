import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function PrayScreen() {
  return (
    <Screen title="Pray">
      <Text tone="quiet">This part of the app is not built yet.</Text>
    </Screen>
  );
}
