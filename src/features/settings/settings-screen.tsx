import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';

import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { AppLockRow } from '../../widgets/app-lock-row';
import { AppearanceSection } from './appearance-section';
import { BackupSection } from './backup-section';
import { DaySection } from './day-section';
import { EraseRow } from './erase-row';
import { SubscriptionSection } from './subscription-section';

export function SettingsScreen() {
  return (
    <Screen parent="/" title="Settings">
      <DaySection />
      <AppearanceSection />
      <BackupSection />
      <SubscriptionSection />
      <Section title="Privacy">
        <AppLockRow />
        <RowCard>
          <Row
            icon={Info}
            title="About"
            detail="Our promise, sources and credits"
            onPress={() => router.push('/settings/about')}
          />
          <EraseRow />
        </RowCard>
      </Section>
    </Screen>
  );
}
