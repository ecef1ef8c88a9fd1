import { router } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';

import { formatDate } from '../../domain/day-format';
import { describeLength } from '../../domain/plans/plan';
import { nextDayNumber } from '../../domain/plans/schedule';
import { useIsSubscriber } from '../../state/hooks';
import { useStartPlanMutation } from '../../state/plans';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LockedUnless } from '../../widgets/locked-unless';
import { ReminderRow } from '../../widgets/reminder-row';
import { DayList } from './day-list';
import { NextReading } from './next-reading';
import { ResetButton } from './reset-button';
import { WithPlan, type PlanAndRun } from './with-plan';

function StartButton({ planId }: { planId: string }) {
  const isSubscriber = useIsSubscriber();
  const [start] = useStartPlanMutation();
  const toPaywall = () => router.push({ pathname: '/paywall', params: { feature: 'plans' } });
  return <Button label="Start" onPress={isSubscriber ? () => start(planId) : toPaywall} />;
}

function PlanPage({ plan, run }: PlanAndRun) {
  const next = run && nextDayNumber(run.doneDays, plan.dayCount);
  const day = plan.days.find(({ number }) => number === next);
  const introduction = (
    <Text variant="subtitle" tone="text">
      {plan.introduction}
    </Text>
  );
  return (
    <Screen
      parent="/plans"
      eyebrow={describeLength(plan)}
      title={plan.title}
      subtitle={plan.summary}
      actions={run && <ResetButton run={run} />}
      footer={!run && <StartButton planId={plan.id} />}
    >
      {!run && introduction}
      {run && day && <NextReading plan={plan} run={run} day={day} />}
      {run && day && <ReminderRow planRunId={run.id} />}
      {run?.completedDay && (
        <Card>
          <EmptyState
            icon={Sprout}
            title={`Finished ${formatDate(run.completedDay)}`}
            message="This plan has a plant in your Faith Garden. Reset it whenever you would like to read it again."
          />
        </Card>
      )}
      <Section title="The days">
        <DayList plan={plan} run={run} />
      </Section>
      {run && <Section title="About this plan">{introduction}</Section>}
    </Screen>
  );
}

export function PlanScreen() {
  return (
    <WithPlan>
      {({ plan, run }) => (
        <LockedUnless key={plan.id} feature="plans" recorded={run !== null}>
          {/* Starting or resetting returns to the top of the page. */}
          <PlanPage key={run?.id} plan={plan} run={run} />
        </LockedUnless>
      )}
    </WithPlan>
  );
}
