import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function ProgressScreen() {
  return (
    <Screen title="Progress">
      <Text tone="quiet">This part of the app is not built yet.</Text>
    </Screen>
  );
}
