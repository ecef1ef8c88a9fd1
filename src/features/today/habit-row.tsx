import { router } from 'expo-router';
import { memo } from 'react';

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
  if (targeted && habit.link === 'rosary') return MYSTERY_NAMES[mysteriesOn(day)];
  if (targeted && habit.link === 'scripture') return 'The day’s readings';
  return describeSchedule(schedule);
}

export const HabitRow = memo(function HabitRow(props: Props) {
  const { habit, tally, day, isToday } = props;
  const [setTick] = useSetTickMutation({ selectFromResult: () => ({}) });
  const utcOffsetMinutes = useAppSelector((state) => state.session.moment.utcOffsetMinutes);
  const route = isToday && !tally.doneAt && habit.link && practiceRoute(habit.link, day);
  return (
    <CheckRow
      title={habit.name}
      detail={describe(props, utcOffsetMinutes)}
      checked={tally.doneAt !== null}
      onChange={(done) => setTick({ habitId: habit.id, day, done })}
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
