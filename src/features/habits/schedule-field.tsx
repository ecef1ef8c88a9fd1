import { get, useController, type Control } from 'react-hook-form';

import type { HabitDraft } from '../../domain/habits/habit';
import { describeSchedule, EVERY_DAY, MOST_TIMES } from '../../domain/habits/schedule';
import { RowCard } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Field } from '../../ui/field';
import { Stepper } from '../../ui/stepper';
import { WeekdayChips } from './weekday-chips';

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
        <WeekdayChips
          chosen={schedule.targetWeekdays}
          onChange={(targetWeekdays) => onChange({ ...schedule, targetWeekdays })}
        />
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
