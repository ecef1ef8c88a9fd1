import type { ComponentProps, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Column } from './layout';
import { Text, useTextStyles } from './text';
import { makeStyles, useTheme } from './theme';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A visible label over any control, with its error beside it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap={8}>
      <Column gap={2}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      {children}
      {error ? (
        <Text role="alert" aria-live="assertive" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...props
}: FieldProps & ComponentProps<typeof TextInput>) {
  const styles = useStyles();
  const { colours, dark } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.quiet}
        keyboardAppearance={dark ? 'dark' : 'light'}
        // A tall field grows. If it scrolled by itself, iOS would leave its caret under the keyboard.
        scrollEnabled={false}
        {...props}
        style={[
          useTextStyles().body,
          styles.input,
          props.multiline && styles.tall,
          error ? styles.wrong : null,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
  wrong: { borderColor: colours.danger },
}));
