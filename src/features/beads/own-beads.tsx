import { useState } from 'react';

import { newId } from '../../domain/id';
import { plural } from '../../domain/plural';
import type { DevotionRef } from '../../domain/prayer/devotion';
import { useNotice, useServices } from '../../state/hooks';
import { useFinishDevotionMutation } from '../../state/prayer-places';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Stepper } from '../../ui/stepper';

interface Props {
  devotion: DevotionRef;
  usualMinutes: number;
}

function OwnBeadsDialog({ devotion, usualMinutes, onClose }: Props & { onClose: () => void }) {
  const { clock } = useServices();
  const notify = useNotice();
  const [finish] = useFinishDevotionMutation();
  const [id] = useState(newId);
  const [minutes, setMinutes] = useState(usualMinutes);

  async function record() {
    const startedAt = new Date(clock.now().epochMs - minutes * 60_000).toISOString();
    const { error } = await finish({ devotion, time: { id, startedAt, seconds: minutes * 60 } });
    if (error) return;
    notify(`Your ${devotion.kind === 'rosary' ? 'Rosary' : 'chaplet'} is recorded.`);
    onClose();
  }

  return (
    <Dialog title="On your own beads" message="About how long did you pray?" onClose={onClose}>
      <Stepper
        label={plural(minutes, 'minute')}
        less="A minute less"
        more="A minute more"
        value={minutes}
        min={1}
        max={120}
        onChange={setMinutes}
      />
      <Button label="Record it" onPress={record} />
    </Dialog>
  );
}

export function OwnBeads(props: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="tinted" label="I prayed on my own beads" onPress={() => setOpen(true)} />
      {isOpen && <OwnBeadsDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
