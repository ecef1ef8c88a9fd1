import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';

import type { Plan, PlanDay } from '../../domain/plans/plan';
import { plural } from '../../domain/plural';
import { useFinishPlanDayMutation, useUnmarkPlanDayMutation } from '../../state/plans';
import { useNotice } from '../../state/hooks';
import { Button, IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { NotFound } from '../../ui/not-found';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LockedUnless } from '../../widgets/locked-unless';
import { Passage } from '../../widgets/passage/passage';
import { ReadingSizeButton } from '../../widgets/reading-size';
import { RecordButton } from '../../widgets/record-button';
import { WithPlan } from './with-plan';

interface Props {
  plan: Plan;
  day: PlanDay;
  done: boolean;
}

function FinishButton({ plan, day, done }: Props) {
  const [finishDay, { isLoading, isSuccess }] = useFinishPlanDayMutation();
  const [unmarkDay] = useUnmarkPlanDayMutation();
  const notify = useNotice();
  const address = { planId: plan.id, dayNumber: day.number };
  const leaving = isLoading || isSuccess;

  async function finish() {
    const { data } = await finishDay(address);
    if (!data) return;
    if (data.completesPlan) notify(`You have finished “${plan.title}”.`);
    goBack(`/plans/${plan.id}`);
  }

  return done && !leaving ? (
    <Button kind="tinted" label={`Unmark day ${day.number}`} onPress={() => unmarkDay(address)} />
  ) : (
    <RecordButton
      icon={Check}
      label={`Finish day ${day.number}`}
      disabled={leaving}
      onPress={finish}
    />
  );
}

function DayPage({ started, ...props }: Props & { started: boolean }) {
  const { plan, day, done } = props;
  const place = `Day ${day.number} of ${plan.dayCount}`;
  const standing = done ? 'Marked read' : plural(day.minutes, 'minute');
  return (
    <Screen
      parent={`/plans/${plan.id}`}
      eyebrow={plan.title}
      title={day.title ?? place}
      subtitle={day.title ? `${place} · ${standing}` : standing}
      actions={
        <>
          <IconButton
            label="All the days"
            icon={List}
            onPress={() => router.dismissTo(`/plans/${plan.id}`)}
          />
          <ReadingSizeButton />
        </>
      }
      footer={<FinishButton {...props} />}
    >
      {!started && <Text variant="caption">Finishing a day starts the plan.</Text>}
      {day.citations.map((citation) => (
        <Section key={citation} title={citation}>
          <Passage citation={citation} />
        </Section>
      ))}
    </Screen>
  );
}

export function PlanDayScreen() {
  const { day: asked } = useLocalSearchParams();
  return (
    <WithPlan>
      {({ plan, run }) => {
        const day = plan.days.find(({ number }) => number === Number(asked));
        if (!day) return <NotFound what="day" parent={`/plans/${plan.id}`} />;
        const done = run?.doneDays.includes(day.number) ?? false;
        return (
          <LockedUnless key={`${plan.id}/${day.number}`} feature="plans" recorded={done}>
            <DayPage plan={plan} day={day} done={done} started={run !== null} />
          </LockedUnless>
        );
      }}
    </WithPlan>
  );
}
