import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { NovenaRun } from '../../domain/novenas/run';
import { useAbandonNovenaMutation, useDeleteNovenaRunMutation } from '../../state/novenas';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { goBack } from '../../ui/go-back';

const CONSEQUENCES = {
  active:
    'A missed day can still be made up, however late. If you abandon it, the days that you prayed stay recorded, and you can start again from day 1.',
  abandoned: 'Its days and its intention are erased. The time that you prayed still counts.',
  completed:
    'Its days, its intention and its rose in the Faith Garden are erased. The time that you prayed still counts.',
};

/** Abandons a run that is under way, and deletes one that has ended. */
export function EndRunButton({ run }: { run: NovenaRun }) {
  const isItsOwnPage = useLocalSearchParams().run === run.id;
  const [abandon] = useAbandonNovenaMutation();
  const [deleteRun] = useDeleteNovenaRunMutation();
  const [asking, setAsking] = useState(false);
  const verb = run.status === 'active' ? 'Abandon' : 'Delete';

  async function confirm() {
    setAsking(false);
    const { error } = await (run.status === 'active' ? abandon : deleteRun)(run.id);
    if (!error && isItsOwnPage) goBack('/devotions');
  }

  return (
    <>
      <Button kind="plain" label={verb} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={`${verb} this novena?`}
          message={CONSEQUENCES[run.status]}
          onClose={() => setAsking(false)}
        >
          <Button kind="danger" label={`${verb} the novena`} onPress={confirm} />
        </Dialog>
      )}
    </>
  );
}
