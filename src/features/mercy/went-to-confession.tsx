import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import type { Day } from '../../domain/day';
import { newId } from '../../domain/id';
import { useNotice, useToday } from '../../state/hooks';
import { useFinishConfessionMutation } from '../../state/mercy';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { DatePicker } from '../../widgets/date-picker';

interface Props {
  kind: 'filled' | 'tinted';
  onRecorded?: () => void;
}

export function WentToConfession({ kind, onRecorded }: Props) {
  const today = useToday();
  const [asking, ask] = useState<'when' | 'date' | null>(null);
  const [finishConfession] = useFinishConfessionMutation();
  const notify = useNotice();
  const close = () => ask(null);

  async function record(day: Day) {
    close();
    const { error } = await finishConfession({ id: newId(), day });
    if (error) return;
    notify('Recorded. Only the date is kept. Go in peace.');
    onRecorded?.();
  }

  return (
    <>
      <Button kind={kind} icon={Check} label="I went to confession" onPress={() => ask('when')} />
      {asking === 'when' && (
        <Dialog
          title="When did you go?"
          message="The date is recorded, and anything that you ticked is erased."
          onClose={close}
        >
          <Button label="Today" onPress={() => record(today)} />
          <Button kind="tinted" label="On an earlier day" onPress={() => ask('date')} />
        </Dialog>
      )}
      {asking === 'date' && (
        <DatePicker value={today} today={today} last={today} onChoose={record} onClose={close} />
      )}
    </>
  );
}
