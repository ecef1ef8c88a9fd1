import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import type { Day } from '../../domain/day';
import { formatDate } from '../../domain/day-format';
import { useToday } from '../../state/hooks';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DatePicker } from '../../widgets/date-picker';

interface Props {
  label: string;
  value: Day;
  detail?: string;
  error?: string;
  onChange: (day: Day) => void;
}

/** Today or any earlier day. */
export function DateField({ label, value, detail, error, onChange }: Props) {
  const styles = useStyles();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${formatDate(value)}${detail ? `, ${detail}` : ''}`}
        onPress={() => setChoosing(true)}
        style={styles.box}
      >
        <Line>
          <Column fill gap={0}>
            <Text>{formatDate(value)}</Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </Column>
          <Icon glyph={CalendarDays} tone="accent" />
        </Line>
      </Touchable>
      {choosing && (
        <DatePicker
          value={value}
          today={today}
          last={today}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
}));
