import { get, useController, type Control } from 'react-hook-form';

import { weekdayName, WEEKDAYS } from '../../domain/day-format';
import type { HabitDraft } from '../../domain/habits/habit';
import { describeSchedule, EVERY_DAY, MOST_TIMES } from '../../domain/habits/schedule';
import { RowCard } from '../../ui/card';
import { Chip, Segmented } from '../../ui/choices';
import { Field } from '../../ui/field';
import { Line } from '../../ui/layout';
import { Stepper } from '../../ui/stepper';

const KINDS = [
  { value: 'weekdays', label: 'Set days' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

export function ScheduleField({ control }: { control: Control<HabitDraft> }) {
  const { field, fieldState } = useController({ control, name: 'schedule' });
  const { value: schedule, onChange } = field;
  return (
    <Field label="How often" error={get(fieldState.error, 'targetWeekdays.message')}>
      <Segmented
        label="How often"
        options={KINDS}
        value={schedule.kind}
        onChange={(kind) =>
          kind !== schedule.kind && onChange(kind === 'weekdays' ? EVERY_DAY : { kind, times: 1 })
        }
      />
      {schedule.kind === 'weekdays' ? (
        <Line wrap gap={4}>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday).slice(0, 3)}
              aria-label={weekdayName(weekday)}
              checked={schedule.targetWeekdays.includes(weekday)}
              onPress={() =>
                onChange({
                  ...schedule,
                  targetWeekdays: WEEKDAYS.filter(
                    (day) => schedule.targetWeekdays.includes(day) !== (day === weekday),
                  ),
                })
              }
              style={{ flexGrow: 1, paddingHorizontal: 4 }}
            />
          ))}
        </Line>
      ) : (
        <RowCard>
          <Stepper
            label={describeSchedule(schedule)}
            less="Less often"
            more="More often"
            value={schedule.times}
            min={1}
            max={MOST_TIMES[schedule.kind]}
            onChange={(times) => onChange({ ...schedule, times })}
          />
        </RowCard>
      )}
    </Field>
  );
}
