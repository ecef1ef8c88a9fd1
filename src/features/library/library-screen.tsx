import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function LibraryScreen() {
  return (
    <Screen title="Library">
      <Text tone="quiet">This part of the app is not built yet.</Text>
    </Screen>
  );
}
