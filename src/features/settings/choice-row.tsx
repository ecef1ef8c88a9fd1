import { useState } from 'react';

import type { Settings } from '../../domain/settings';
import { useSetting } from '../../state/hooks';
import { useChangeSettingsMutation } from '../../state/settings';
import { Choices } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import type { Glyph } from '../../ui/icon';
import { Row } from '../../ui/row';

interface Props<Key extends keyof Settings> {
  setting: Key;
  icon: Glyph;
  title: string;
  explanation: string;
  values: Settings[Key][];
  nameOf: (value: Settings[Key]) => string;
}

/** Shows a setting's value, and opens a dialog in which each choice applies at once. */
export function ChoiceRow<Key extends keyof Settings>(props: Props<Key>) {
  const { setting, icon, title, explanation, values, nameOf } = props;
  const present = useSetting(setting);
  const [changeSettings] = useChangeSettingsMutation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon={icon} title={title} detail={nameOf(present)} onPress={() => setOpen(true)} />
      {open && (
        <Dialog
          title={title}
          message={explanation}
          closeLabel="Done"
          onClose={() => setOpen(false)}
        >
          <Choices
            label={title}
            options={values.map((value) => ({ value, label: nameOf(value) }))}
            value={present}
            onChange={(value) => changeSettings({ [setting]: value })}
          />
        </Dialog>
      )}
    </>
  );
}
