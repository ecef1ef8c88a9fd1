import { useController, type Control } from 'react-hook-form';

import {
  LOG_TYPE_LABELS,
  LOG_TYPES,
  usualHours,
  type LogDraft,
  type LogType,
} from '../../domain/log/log-entry';
import { useLiturgicalDay } from '../../state/liturgy';
import { RowCard } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { Segmented } from '../../ui/choices';
import { Field, TextField } from '../../ui/field';
import { Column } from '../../ui/layout';
import { DateField } from './date-field';

const TYPE_OPTIONS = LOG_TYPES.map((value) => ({ value, label: LOG_TYPE_LABELS[value] }));

const NOTE_PROMPTS: Record<LogType, string> = {
  mass: 'The church, or your intention',
  service: 'What you did, and where',
  charity: 'What you gave, or whom you helped',
};

export function LogFields({ control, isNew }: { control: Control<LogDraft>; isNew: boolean }) {
  const { field: type } = useController({ control, name: 'type' });
  const { field: communion } = useController({ control, name: 'communion' });
  const { field: day, fieldState: dayState } = useController({ control, name: 'day' });
  const {
    field: { ref: hoursInput, ...hours },
    fieldState: hoursState,
  } = useController({ control, name: 'hours' });
  const {
    field: { ref: noteInput, ...note },
    fieldState: noteState,
  } = useController({ control, name: 'note' });
  const celebration = useLiturgicalDay(day.value).data?.title;

  function chooseType(chosen: LogType) {
    if (isNew && hours.value === usualHours(type.value)) hours.onChange(usualHours(chosen));
    type.onChange(chosen);
  }

  return (
    <Column gap={20}>
      <Field label="Type">
        <Segmented label="Type" options={TYPE_OPTIONS} value={type.value} onChange={chooseType} />
      </Field>
      <DateField
        label="Date"
        value={day.value}
        detail={celebration}
        error={dayState.error?.message}
        onChange={day.onChange}
      />
      <TextField
        ref={hoursInput}
        label="Hours"
        inputMode="decimal"
        selectTextOnFocus
        value={hours.value}
        onChangeText={hours.onChange}
        error={hoursState.error?.message}
      />
      {type.value === 'mass' && (
        <RowCard>
          <CheckRow
            title="I received Holy Communion"
            checked={communion.value}
            onChange={communion.onChange}
          />
        </RowCard>
      )}
      <TextField
        ref={noteInput}
        label="Note"
        placeholder={NOTE_PROMPTS[type.value]}
        multiline
        value={note.value}
        onChangeText={note.onChange}
        error={noteState.error?.message}
      />
    </Column>
  );
}
