import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatTime } from '../domain/time-format';
import { Button } from '../ui/button';
import { Chip, Segmented } from '../ui/choices';
import { Dialog } from '../ui/dialog';
import { Column, Line } from '../ui/layout';
import { Text } from '../ui/text';
import { useTextScale } from '../ui/use-text-scale';

const HALVES = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

const twoDigits = (value: number) => String(value).padStart(2, '0');
const steps = (length: number, first: number, step = 1) =>
  Array.from({ length }, (_, index) => first + index * step);

interface GridProps {
  label: string;
  values: number[];
  value: number;
  nameOf: (value: number) => string;
  onChange: (value: number) => void;
}

function NumberGrid({ label, values, value, nameOf, onChange }: GridProps) {
  const columns = useWindowDimensions().width / useTextScale() >= 360 ? 6 : 4;
  // With the gaps, one more cell of this width never fits the line.
  const cell = { flexGrow: 1, flexBasis: `${100 / (columns + 1)}%`, paddingHorizontal: 0 } as const;
  return (
    <Column gap={6}>
      <Text variant="caption">{label}</Text>
      <Line role="radiogroup" aria-label={label} wrap gap={6}>
        {values.map((option) => (
          <Chip
            key={option}
            label={nameOf(option)}
            checked={option === value}
            onPress={() => onChange(option)}
            style={cell}
          />
        ))}
      </Line>
    </Column>
  );
}

interface Props {
  time: string;
  onChoose: (time: string) => unknown;
  onClose: () => void;
}

/** Any time in three taps, with nothing to drag or type. */
export function ReminderTimeDialog({ time, onChoose, onClose }: Props) {
  const [hour, setHour] = useState(Number(time.slice(0, 2)));
  const [minute, setMinute] = useState(Number(time.slice(3)));
  const chosen = `${twoDigits(hour)}:${twoDigits(minute)}`;
  const twelveHour = !formatTime('13:00').includes('13');
  const half = hour < 12 ? 0 : 12;
  return (
    <Dialog title="Time of the reminder" onClose={onClose}>
      {twelveHour && (
        <Segmented
          label="Before or after noon"
          options={HALVES}
          value={half}
          onChange={(start) => setHour(start + (hour % 12))}
        />
      )}
      <NumberGrid
        label="Hour"
        values={twelveHour ? steps(12, half) : steps(24, 0)}
        value={hour}
        nameOf={twelveHour ? (value) => String(value % 12 || 12) : twoDigits}
        onChange={setHour}
      />
      <NumberGrid
        label="Minutes"
        values={steps(12, 0, 5)}
        value={minute}
        nameOf={twoDigits}
        onChange={setMinute}
      />
      <Button label={`Set for ${formatTime(chosen)}`} onPress={() => onChoose(chosen)} />
    </Dialog>
  );
}
