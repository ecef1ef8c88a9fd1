import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/button';
import { Cup } from '../../ui/drawings/cup';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { PrivacyPromises } from '../../widgets/privacy-promises';
import { RestoreFromBackup } from '../../widgets/backup/restore-from-backup';

export function PrivacyPromise({
  onContinue,
  onSkip,
}: {
  onContinue: () => void;
  onSkip: () => void;
}) {
  // On a short phone the Cup gives way to the promises.
  const cupSize = useWindowDimensions().height < 780 ? 84 : 190;
  return (
    <Screen
      eyebrow="Welcome"
      title="Between you and God"
      subtitle="A quiet place for daily prayer, Scripture and the sacraments."
      actions={<Button kind="plain" label="Skip" onPress={onSkip} />}
      footer={
        <>
          <Button label="Continue" onPress={onContinue} />
          <RestoreFromBackup />
        </>
      }
    >
      <View style={{ alignItems: 'center', paddingVertical: 8 }}>
        <Cup fill={1} size={cupSize} dark={useTheme().dark} />
      </View>
      <PrivacyPromises />
    </Screen>
  );
}
