import { openSession } from '../state/boot';
import { useAppDispatch } from '../state/hooks';
import type { OpenFault } from '../state/session';
import { Button } from '../ui/button';
import { FaultPage } from './fault-page';

const WORDING = {
  alreadyOpen: {
    title: 'Open in another tab',
    message:
      'To keep your records safe, the app runs in one tab at a time. Close the other one, then try again.',
  },
  newer: {
    title: 'Your records need a newer app',
    message:
      'A newer version of this app saved them. They have not been touched. Update the app to open them.',
  },
  unreadable: {
    title: 'Your records could not be opened',
    message: 'They have not been touched.',
  },
};

export function OpenFaultScreen({ fault }: { fault: OpenFault }) {
  const dispatch = useAppDispatch();
  return (
    <FaultPage {...WORDING[fault.kind]}>
      <Button label="Try again" onPress={() => dispatch(openSession())} />
    </FaultPage>
  );
}
