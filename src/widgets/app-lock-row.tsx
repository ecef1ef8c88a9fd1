import { useEffect, useState } from 'react';

import type { Phone } from '../ports/phone';
import { useNotice, useServices, useSetting } from '../state/hooks';
import { useChangeSettingsMutation } from '../state/settings';
import { RowCard } from '../ui/card';
import { SwitchRow } from '../ui/check-row';

const NEEDS_PASSCODE = 'The lock works only when your phone has a passcode.';

function AppLockSwitch({ deviceAuth, appSwitcher }: Phone) {
  const enabled = useSetting('appLock');
  const [changeSettings] = useChangeSettingsMutation();
  const notify = useNotice();
  const [hasPasscode, setHasPasscode] = useState(true);
  useEffect(() => {
    const look = () => void deviceAuth.hasPasscode().then(setHasPasscode);
    look();
    return appSwitcher.subscribe(look);
  }, [deviceAuth, appSwitcher]);

  // Passing the check first shows that the person will be able to get back in.
  async function turnOn() {
    if (!(await deviceAuth.hasPasscode())) {
      notify(`${NEEDS_PASSCODE} Set one in its settings, then try again.`);
    } else if (await deviceAuth.authenticate('Turn on the app lock').catch(() => false)) {
      await changeSettings({ appLock: true });
    } else {
      notify('The app lock is still off, because your phone did not confirm that it is you.');
    }
  }

  return (
    <RowCard>
      <SwitchRow
        title="App lock"
        detail={hasPasscode ? 'Ask for your face, fingerprint or passcode' : NEEDS_PASSCODE}
        checked={enabled}
        onChange={(on) => (on ? turnOn() : changeSettings({ appLock: false }))}
      />
    </RowCard>
  );
}

/** A card with the app lock's switch. It draws nothing in a browser. */
export function AppLockRow() {
  const { phone } = useServices();
  return phone && <AppLockSwitch {...phone} />;
}
