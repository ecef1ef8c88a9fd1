import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from './button';
import { Column, Line } from './layout';
import { Text } from './text';

interface Props {
  /** The present value in words: "Twice a week". */
  label: string;
  /** The two buttons' names. */
  less: string;
  more: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => unknown;
}

export function Stepper({ label, less, more, value, min, max, onChange }: Props) {
  return (
    <Line>
      <IconButton
        label={less}
        icon={Minus}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Column fill>
        <Text variant="label" centred aria-live="polite">
          {label}
        </Text>
      </Column>
      <IconButton
        label={more}
        icon={Plus}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Line>
  );
}
