import { weekdayName, WEEKDAYS } from '../../domain/day-format';
import { Chip } from '../../ui/choices';
import { Line } from '../../ui/layout';

/** Where seven do not fit, the week breaks in the middle and leaves no day alone on a line. */
const HALVES = [WEEKDAYS.slice(0, 4), WEEKDAYS.slice(4)];

interface Props {
  chosen: readonly number[];
  onChange: (chosen: number[]) => void;
}

export function WeekdayChips({ chosen, onChange }: Props) {
  const toggle = (weekday: number) =>
    onChange(WEEKDAYS.filter((day) => chosen.includes(day) !== (day === weekday)));
  return (
    <Line wrap gap={4}>
      {HALVES.map((half) => (
        <Line key={half[0]} wrap gap={4} style={{ flexGrow: half.length, maxWidth: '100%' }}>
          {half.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday).slice(0, 3)}
              aria-label={weekdayName(weekday)}
              checked={chosen.includes(weekday)}
              onPress={() => toggle(weekday)}
              style={{ flexGrow: 1, paddingHorizontal: 4 }}
            />
          ))}
        </Line>
      ))}
    </Line>
  );
}
