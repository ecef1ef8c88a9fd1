import { useSetting } from '../../state/hooks';
import { useChangeSettingsMutation } from '../../state/settings';
import { Card, Divider } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Field } from '../../ui/field';
import { Section } from '../../ui/section';
import { Stepper } from '../../ui/stepper';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const TEXT_SCALES = [1, 1.15, 1.3, 1.5, 1.75, 2];

export function AppearanceSection() {
  const theme = useSetting('theme');
  const textScale = useSetting('textScale');
  const [changeSettings] = useChangeSettingsMutation();
  return (
    <Section title="Appearance">
      <Card style={{ gap: 14, paddingBottom: 8 }}>
        <Field label="Theme">
          <Segmented
            label="Theme"
            options={THEMES}
            value={theme}
            onChange={(chosen) => changeSettings({ theme: chosen })}
          />
        </Field>
        <Divider />
        <Field label="Text size">
          <Stepper
            label={`${Math.round(textScale * 100)}%`}
            less="Smaller text"
            more="Larger text"
            value={TEXT_SCALES.findIndex((scale) => scale >= textScale)}
            min={0}
            max={TEXT_SCALES.length - 1}
            onChange={(step) => changeSettings({ textScale: TEXT_SCALES[step] ?? 1 })}
          />
        </Field>
      </Card>
    </Section>
  );
}
