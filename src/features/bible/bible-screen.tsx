import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function BibleScreen() {
  return (
    <Screen title="Bible">
      <Text tone="quiet">This part of the app is not built yet.</Text>
    </Screen>
  );
}
