import { useEffect, useState } from 'react';

import type { FakePhone } from '../../test/fake-phone';
import { Key, Section } from './parts';

export function PhoneSection({ phone }: { phone: FakePhone }) {
  const [{ answer, pending, hasPasscode, hidden }, show] = useState({ ...phone.state });
  useEffect(() => {
    const timer = setInterval(() => show({ ...phone.state }), 250);
    return () => clearInterval(timer);
  }, [phone]);

  // The first check fails, so that the app lock stays up until its button is pressed.
  function leaveAndReturn() {
    phone.stage({ isOwner: false });
    phone.leave();
    phone.comeBack();
    setTimeout(() => phone.stage({ isOwner: true }));
  }

  return (
    <Section title={`Phone: ${pending.length} pending, ${hidden ? 'hidden' : 'shown'} in switcher`}>
      <Key label="Leave and return" onPress={leaveAndReturn} />
      <Key
        label="Tap next reminder"
        disabled={pending.length === 0}
        onPress={() => phone.tap(pending[0]?.reminderId ?? null)}
      />
      <Key
        label={`Notifications will be ${answer}`}
        onPress={() => phone.stage({ answer: answer === 'allowed' ? 'refused' : 'allowed' })}
      />
      <Key
        label={hasPasscode ? 'Passcode set' : 'No passcode'}
        onPress={() => phone.stage({ hasPasscode: !hasPasscode })}
      />
    </Section>
  );
}
