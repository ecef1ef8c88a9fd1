import { Line } from './layout';
import { Text } from './text';
import { makeStyles, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Chip({
  label,
  checked,
  style,
  ...props
}: TouchableProps & { label: string; checked: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      {...props}
      style={[styles.chip, checked && styles.chosenChip, style]}
    >
      <Text variant="control" tone={checked ? 'onAccent' : 'text'} centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of many, as pills that wrap. */
export function Choices<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <Line role="radiogroup" aria-label={label} wrap gap={8}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Line>
  );
}

/** One of two to four, across the full width. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Line role="radiogroup" aria-label={label} wrap gap={0} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.chosenSegment]}
          >
            <Text variant="control" tone={checked ? 'text' : 'quiet'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Line>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  chip: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  chosenChip: { borderColor: colours.accent, backgroundColor: colours.accent },
  track: { padding: 2, alignItems: 'stretch', borderRadius: 13, backgroundColor: colours.well },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosenSegment: { borderColor: colours.outline, backgroundColor: colours.card },
}));
