import { useState } from 'react';

import type { PlanRun } from '../../domain/plans/schedule';
import { useResetPlanMutation } from '../../state/plans';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

export function ResetButton({ run }: { run: PlanRun }) {
  const [reset] = useResetPlanMutation();
  const [asking, setAsking] = useState(false);
  const plant = run.completedDay ? ', and its plant stays in the Faith Garden' : '';

  async function confirm() {
    setAsking(false);
    await reset(run.planId);
  }

  return (
    <>
      <Button kind="plain" label="Reset" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Reset this plan?"
          message={`This stops the plan and unmarks all its days. The chapters that you read stay on the Atlas${plant}.`}
          onClose={() => setAsking(false)}
        >
          <Button kind="danger" label="Reset the plan" onPress={confirm} />
        </Dialog>
      )}
    </>
  );
}
