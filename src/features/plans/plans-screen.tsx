import { PLAN_GROUPS, type Plan } from '../../domain/plans/plan';
import type { PlanRun } from '../../domain/plans/schedule';
import { useIsSubscriber } from '../../state/hooks';
import { usePlansQuery } from '../../state/plans';
import { RowCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { PlanRow } from './plan-row';

const UNDER_WAY = { id: 'under-way', title: 'Under way' };

function Shelves({ plans, runs }: { plans: Plan[]; runs: PlanRun[] }) {
  const rows = plans.map((plan) => {
    const run = runs.find(({ planId }) => planId === plan.id);
    return { plan, run, shelf: run && !run.completedDay ? UNDER_WAY.id : plan.group };
  });
  return [UNDER_WAY, ...PLAN_GROUPS].map(({ id, title }) => {
    const onShelf = rows.filter(({ shelf }) => shelf === id);
    if (onShelf.length === 0) return null;
    return (
      <Section key={id} title={title}>
        <RowCard>
          {onShelf.map(({ plan, run }) => (
            <PlanRow key={plan.id} plan={plan} run={run} />
          ))}
        </RowCard>
      </Section>
    );
  });
}

export function PlansScreen() {
  const isSubscriber = useIsSubscriber();
  return (
    <Screen parent="/bible" title="Reading Plans" subtitle="A portion of Scripture for each day">
      {!isSubscriber && <Text variant="caption">The plans are part of the subscription.</Text>}
      <Loaded query={usePlansQuery()}>{(library) => <Shelves {...library} />}</Loaded>
    </Screen>
  );
}
