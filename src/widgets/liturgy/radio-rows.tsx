import { View } from 'react-native';

import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { makeStyles } from '../../ui/theme';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One of several, for names too long to be pills. */
export function RadioRows<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <RowCard>
        {options.map((option) => (
          <Row
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            leading={<View style={[styles.ring, option.value === value && styles.chosen]} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, borderColor: colours.outline },
  chosen: { borderWidth: 7, borderColor: colours.accent },
}));
