import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import { useState } from 'react';

import { READING_SIZES } from '../domain/settings';
import { useSetting } from '../state/hooks';
import { useChangeSettingsMutation } from '../state/settings';
import { IconButton } from '../ui/button';
import { Stepper } from '../ui/stepper';
import { ReadingSizePanel } from './reading-size-panel';

/** The "Aa" of a reading screen's top bar. The page stays in view as its type changes. */
export function ReadingSizeButton() {
  const [open, setOpen] = useState(false);
  const size = useSetting('readingSize');
  const [changeSettings] = useChangeSettingsMutation();
  return (
    <>
      <IconButton label="Text size" icon={CaseSensitive} onPress={() => setOpen(true)} />
      {open && (
        <ReadingSizePanel onClose={() => setOpen(false)}>
          <Stepper
            {...READING_SIZES}
            label={`Size ${size}`}
            less="Smaller text"
            more="Larger text"
            value={size}
            onChange={(readingSize) => changeSettings({ readingSize })}
          />
        </ReadingSizePanel>
      )}
    </>
  );
}
