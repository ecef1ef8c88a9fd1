import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';

import { formatDate } from '../../domain/day-format';
import { describeLength, type Plan } from '../../domain/plans/plan';
import type { PlanRun } from '../../domain/plans/schedule';
import { useIsSubscriber } from '../../state/hooks';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { RunProgress } from './run-progress';

export function PlanRow({ plan, run }: { plan: Plan; run?: PlanRun }) {
  const locked = !useIsSubscriber() && !run;
  return (
    <Touchable
      accessibilityHint={locked ? 'Needs a subscription' : undefined}
      onPress={() => router.push(`/plans/${plan.id}`)}
    >
      <Line style={{ paddingVertical: 14 }}>
        <Column fill gap={6}>
          <Column gap={2}>
            <Text variant="heading">{plan.title}</Text>
            <Text variant="caption">{plan.summary}</Text>
          </Column>
          {run && !run.completedDay ? (
            <RunProgress plan={plan} run={run} />
          ) : (
            <Text variant="control" tone="accent">
              {run?.completedDay
                ? `Finished ${formatDate(run.completedDay)}`
                : describeLength(plan)}
            </Text>
          )}
        </Column>
        <Icon glyph={locked ? Lock : ChevronRight} tone="quiet" size={18} />
      </Line>
    </Touchable>
  );
}
