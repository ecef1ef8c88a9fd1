import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { RowCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { ChoiceRow } from './choice-row';

const THEME_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceSection() {
  return (
    <Section title="Appearance">
      <RowCard>
        <ChoiceRow
          setting="theme"
          icon={SunMoon}
          title="Theme"
          explanation="“System” turns dark when your device does. The accent is always the liturgical colour of the day."
          values={['system', 'light', 'dark']}
          nameOf={(theme) => THEME_NAMES[theme]}
        />
        <ChoiceRow
          setting="textScale"
          icon={ALargeSmall}
          title="Text size"
          explanation="For all text in the app."
          values={[1, 1.15, 1.3, 1.5, 1.75, 2]}
          nameOf={(scale) => `${Math.round(scale * 100)}%`}
        />
      </RowCard>
    </Section>
  );
}
