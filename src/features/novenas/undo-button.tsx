import { useState } from 'react';

import { onDay, prayedOn, type NovenaRun } from '../../domain/novenas/run';
import { useToday } from '../../state/hooks';
import { useUnmarkNovenaDayMutation } from '../../state/novenas';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

/** Asks first if the day was prayed on another date, since marking it again cannot restore that. */
export function UndoButton({ run, dayNumber }: { run: NovenaRun; dayNumber: number }) {
  const today = useToday();
  const [unmark] = useUnmarkNovenaDayMutation();
  const [asking, setAsking] = useState(false);
  const day = prayedOn(run, dayNumber);
  if (!day) return null;

  async function undo() {
    setAsking(false);
    await unmark({ runId: run.id, dayNumber });
  }

  return (
    <>
      <Button kind="plain" label="Undo" onPress={day === today ? undo : () => setAsking(true)} />
      {asking && (
        <Dialog
          title={`Unmark day ${dayNumber}?`}
          message={`You prayed it ${onDay(day, today)}. It will no longer count towards that day’s minutes or your streak.`}
          onClose={() => setAsking(false)}
        >
          <Button kind="danger" label="Unmark the day" onPress={undo} />
        </Dialog>
      )}
    </>
  );
}
