import type { Plan } from '../../domain/plans/plan';
import type { PlanRun } from '../../domain/plans/schedule';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export function RunProgress({ plan, run, note }: { plan: Plan; run: PlanRun; note?: string }) {
  const read = run.doneDays.filter((number) => number <= plan.dayCount).length;
  return (
    <Column gap={6} style={{ paddingTop: 4 }}>
      <ProgressBar label="Days read" fraction={read / plan.dayCount} />
      <Text variant="caption">
        {read} of {plan.dayCount} days read{note && ` · ${note}`}
      </Text>
    </Column>
  );
}
