import { router } from 'expo-router';
import { memo, startTransition, useOptimistic } from 'react';

import type { Day } from '../../domain/day';
import { describeQuota, type ChecklistItem } from '../../domain/habits/checklist';
import { describeSchedule } from '../../domain/habits/schedule';
import { wallClock } from '../../domain/moment';
import { mysteriesOn, MYSTERY_NAMES } from '../../domain/rosary/mysteries';
import { formatTime } from '../../domain/time-format';
import { useSetTickMutation } from '../../state/habits';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/button';
import { CheckRow } from '../../ui/check-row';
import { nextPaint } from '../../widgets/next-paint';
import { practiceRoute } from '../../widgets/practice-route';

type Props = ChecklistItem & { day: Day; isToday: boolean };

function describe({ habit, schedule, tally, targeted, day }: Props, utcOffsetMinutes: number) {
  const quota = describeQuota(schedule, tally);
  if (quota) return quota;
  if (tally.doneAt) {
    const [date, time = ''] = wallClock({
      epochMs: Date.parse(tally.doneAt),
      utcOffsetMinutes,
    }).split('T');
    return date === day ? `Done at ${formatTime(time)}` : 'Done';
  }
  if (!targeted) return `Not due · ${describeSchedule(schedule)}`;
  if (habit.link === 'rosary') return MYSTERY_NAMES[mysteriesOn(day)];
  if (habit.link === 'scripture') return 'The day’s readings';
  return describeSchedule(schedule);
}

export const HabitRow = memo(function HabitRow(props: Props) {
  const { habit, tally, day, isToday } = props;
  const [setTick] = useSetTickMutation({ selectFromResult: () => ({}) });
  const utcOffsetMinutes = useAppSelector((state) => state.session.moment.utcOffsetMinutes);
  const route = isToday && !tally.doneAt && habit.link && practiceRoute(habit.link, day);
  const [checked, showChecked] = useOptimistic(tally.doneAt !== null);
  const tick = (done: boolean) =>
    startTransition(async () => {
      showChecked(done);
      await nextPaint();
      await setTick({ habitId: habit.id, day, done });
    });
  return (
    <CheckRow
      title={habit.name}
      detail={describe(props, utcOffsetMinutes)}
      checked={checked}
      onChange={tick}
      beside={
        route && (
          <Button
            kind="tinted"
            label={route.verb}
            aria-label={`${route.verb}: ${habit.name}`}
            onPress={() => router.push(route.href)}
          />
        )
      }
    />
  );
});
