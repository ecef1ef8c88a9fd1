import { READING_SIZES } from '../../../domain/settings';
import { useSetting } from '../../../state/hooks';
import { useChangeSettingsMutation } from '../../../state/settings';
import { SwitchRow } from '../../../ui/check-row';
import { Dialog } from '../../../ui/dialog';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { PrayerLanguage } from '../../../widgets/prayer-language';

export function PlayerOptions({
  voiceProblem,
  onClose,
}: {
  voiceProblem: string | null;
  onClose: () => void;
}) {
  const [change] = useChangeSettingsMutation();
  const size = useSetting('readingSize');
  return (
    <Dialog title="How you pray" closeLabel="Done" onClose={onClose}>
      <PrayerLanguage />
      <SwitchRow
        title="Move on by itself"
        detail="At an unhurried pace"
        checked={useSetting('autoAdvance')}
        onChange={(autoAdvance) => change({ autoAdvance })}
      />
      <SwitchRow
        title="Read aloud"
        detail="By a voice on this device"
        checked={useSetting('readAloud')}
        onChange={(readAloud) => change({ readAloud })}
      />
      {voiceProblem && (
        <Text role="alert" variant="caption" tone="danger">
          {voiceProblem}
        </Text>
      )}
      <Stepper
        label={`Text size ${size}`}
        less="Smaller text"
        more="Larger text"
        value={size}
        {...READING_SIZES}
        onChange={(readingSize) => change({ readingSize })}
      />
    </Dialog>
  );
}
