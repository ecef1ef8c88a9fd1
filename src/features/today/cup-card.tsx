import { weekdayOf, type Day } from '../../domain/day';
import { weekdayName } from '../../domain/day-format';
import type { ChecklistItem } from '../../domain/habits/checklist';
import type { Habit } from '../../domain/habits/habit';
import { plural } from '../../domain/plural';
import { cupFill } from '../../domain/progress/rules';
import { useStreakQuery } from '../../state/habits';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { WeekCard } from '../../ui/week-card';
import { DailyCup } from '../../widgets/daily-cup';
import { WeekStrip } from './week-strip';

interface Props {
  habits: Habit[];
  items: ChecklistItem[];
  day: Day;
  today: Day;
  onChooseDay: (day: Day) => void;
}

function Streak({ today }: { today: Day }) {
  const { streak } = useStreakQuery(today, { selectFromResult: ({ data }) => ({ streak: data }) });
  const words = streak ? `${plural(streak, 'day')} in a row` : 'A new day to begin';
  return <Text variant="caption">{streak === undefined ? '\u00A0' : words}</Text>;
}

export function CupCard({ habits, items, day, today, onChooseDay }: Props) {
  const done = items.filter((item) => item.tally.doneAt).length;
  const targeted = items.filter((item) => item.targeted).length;
  const fill = cupFill(done, targeted);
  const percent = `${Math.round(fill * 100)}%`;
  const when = day === today ? 'today' : `on ${weekdayName(weekdayOf(day))}`;
  const count =
    done > targeted ? `${done} done` : targeted > 0 ? `${done} of ${targeted}` : 'Nothing due';
  return (
    <WeekCard style={{ paddingBottom: 8 }}>
      <Line gap={14}>
        <DailyCup fill={fill} size={68} />
        <Column fill gap={0}>
          <Text variant="label">
            {count} {when}
          </Text>
          <Streak today={today} />
        </Column>
        <Text variant="heading" tone="accent" aria-hidden>
          {percent}
        </Text>
      </Line>
      <WeekStrip habits={habits} chosen={day} today={today} onChoose={onChooseDay} />
    </WeekCard>
  );
}
