import { valibotResolver } from '@hookform/resolvers/valibot';
import { Controller, useForm } from 'react-hook-form';

import { HABIT_CATEGORIES, HabitDraftSchema, type HabitDraft } from '../../domain/habits/habit';
import { LINKABLE_PRACTICES } from '../../domain/habits/practice';
import { useSaveHabitMutation } from '../../state/habits';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/choices';
import { useDiscardGuard } from '../../ui/discard-guard';
import { Field, TextField } from '../../ui/field';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScheduleField } from './schedule-field';

const CATEGORY_OPTIONS = HABIT_CATEGORIES.map((value) => ({
  value,
  label: value.charAt(0).toUpperCase() + value.slice(1),
}));

function linkOptions({ link, name }: HabitDraft) {
  const listed = [{ value: null, label: 'Nothing' }, ...LINKABLE_PRACTICES];
  return listed.some(({ value }) => value === link)
    ? listed
    : [...listed, { value: link, label: `“${name}”` }];
}

export function HabitForm({
  id,
  title,
  initial,
}: {
  id: string;
  title: string;
  initial: HabitDraft;
}) {
  const { control, formState, handleSubmit, setError } = useForm<HabitDraft>({
    defaultValues: initial,
    resolver: valibotResolver(HabitDraftSchema),
  });
  const { dialog, leave } = useDiscardGuard(formState.isDirty, '/habits');
  const [saveHabit] = useSaveHabitMutation();

  const save = handleSubmit(async (draft) => {
    const { error } = await saveHabit({ ...draft, id });
    if (!error) leave();
    else if ('field' in error && error.field)
      setError('name', { message: error.message }, { shouldFocus: true });
  });

  return (
    <Screen parent="/habits" title={title} footer={<Button label="Save" onPress={save} />}>
      <Column gap={24}>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Name"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              enterKeyHint="done"
            />
          )}
        />
        <ScheduleField control={control} />
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <Field label="Category">
              <Choices
                label="Category"
                options={CATEGORY_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <Controller
          control={control}
          name="link"
          render={({ field }) => (
            <Field
              label="Linked to"
              hint="Finishing this in the app ticks the habit. You can always tick it by hand."
            >
              <Choices
                label="Linked to"
                options={linkOptions(initial)}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      </Column>
      {dialog}
    </Screen>
  );
}
