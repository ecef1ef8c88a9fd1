import { router } from 'expo-router';

import { citeDay, nameDay, type PlanDay } from '../../domain/plans/plan';
import { describeDue, dueDay, type PlanRun } from '../../domain/plans/schedule';
import { useToday } from '../../state/hooks';
import { CheckMark } from '../../ui/check-row';
import { Row } from '../../ui/row';

interface Props {
  planId: string;
  run: PlanRun | null;
  day: PlanDay;
}

export function DayRow({ planId, run, day }: Props) {
  const today = useToday();
  const done = run?.doneDays.includes(day.number) ?? false;
  const standing = run && (done ? 'read' : describeDue(dueDay(run, day.number), today));
  const when = [`Day ${day.number}`, standing].filter(Boolean).join(', ');
  return (
    <Row
      leading={run && <CheckMark checked={done} />}
      title={nameDay(day)}
      detail={day.title ? `${when} · ${citeDay(day)}` : when}
      onPress={() => router.push(`/plans/${planId}/${day.number}`)}
    />
  );
}
