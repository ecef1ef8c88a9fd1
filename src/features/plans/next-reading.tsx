import { router } from 'expo-router';

import type { Assignment } from '../../data/plans/assignments';
import { citeDay, nameDay } from '../../domain/plans/plan';
import { describeDue, dueDay, startDayFor } from '../../domain/plans/schedule';
import { plural } from '../../domain/plural';
import { useToday } from '../../state/hooks';
import { useShiftPlanMutation } from '../../state/plans';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RunProgress } from './run-progress';

/** How far the run has come, what is to be read now, and a way back for one who fell behind. */
export function NextReading({ plan, run, day }: Assignment) {
  const today = useToday();
  const [shift] = useShiftPlanMutation();
  const { id, dayCount } = plan;
  const due = dueDay(run, day.number);
  const endFrom = (startDay: string) => describeDue(dueDay({ startDay }, dayCount), today);
  return (
    <>
      <RunProgress
        plan={plan}
        run={run}
        note={due < today ? undefined : `ends ${endFrom(run.startDay)}`}
      />
      <Card>
        <Text variant="eyebrow" level={2}>
          {due > today ? `Next, for ${describeDue(due, today)}` : 'Today’s reading'}
        </Text>
        <Text variant="heading">{nameDay(day)}</Text>
        <Text variant="caption">
          {day.title && `${citeDay(day)} · `}
          {plural(day.minutes, 'minute')}
        </Text>
        <Button
          kind={due > today ? 'tinted' : 'filled'}
          label={`Read day ${day.number}`}
          style={{ marginTop: 6 }}
          onPress={() => router.push(`/plans/${id}/${day.number}`)}
        />
      </Card>
      {due < today && (
        <Card style={{ gap: 12 }}>
          <Text variant="caption">
            Day {day.number} was set for {describeDue(due, today)}. You can catch up, or carry on
            from here at one reading a day and finish {endFrom(startDayFor(day.number, today))}.
          </Text>
          <Button
            kind="tinted"
            label="Shift the schedule to today"
            onPress={() => shift({ id, dayCount })}
          />
        </Card>
      )}
    </>
  );
}
