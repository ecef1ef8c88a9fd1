import { useSetting } from '../state/hooks';
import { useChangeSettingsMutation } from '../state/settings';
import { Segmented } from '../ui/choices';

const LANGUAGES = [
  { value: 'english', label: 'English' },
  { value: 'latin', label: 'Latin' },
] as const;

export function PrayerLanguage() {
  const [change] = useChangeSettingsMutation();
  return (
    <Segmented
      label="Language"
      options={LANGUAGES}
      value={useSetting('prayerLanguage')}
      onChange={(prayerLanguage) => change({ prayerLanguage })}
    />
  );
}
