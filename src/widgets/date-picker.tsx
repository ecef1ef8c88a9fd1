import { useState } from 'react';

import { addMonths, monthOf, type Day } from '../domain/day';
import { formatWeekdayDate } from '../domain/day-format';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Line } from '../ui/layout';
import { DayCell, MonthGrid } from './month-grid';

interface Props {
  value: Day;
  today: Day;
  /** Later days cannot be chosen. */
  last?: Day;
  onChoose: (day: Day) => void;
  onClose: () => void;
}

export function DatePicker({ value, today, last, onChoose, onClose }: Props) {
  const [month, setMonth] = useState(monthOf(value));
  const lastMonth = last && monthOf(last);

  function choose(day: Day) {
    onClose();
    onChoose(day);
  }

  function yearButton(months: number) {
    const target = addMonths(month, months);
    const year = target.slice(0, 4);
    return (
      <Button
        kind="plain"
        label={year}
        disabled={!!lastMonth && `${year}-01` > lastMonth}
        onPress={() => setMonth(lastMonth && target > lastMonth ? lastMonth : target)}
      />
    );
  }

  return (
    <Dialog title="Choose a date" onClose={onClose}>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        lastMonth={lastMonth}
        renderDay={(day) => (
          <DayCell
            day={day}
            aria-label={formatWeekdayDate(day) + (day === value ? '. Selected' : '')}
            marked={day === value}
            ringed={day === today}
            disabled={!!last && day > last}
            onPress={() => choose(day)}
          />
        )}
      />
      <Line wrap gap={0} style={{ justifyContent: 'space-between' }}>
        {yearButton(-12)}
        <Button kind="tinted" label="Today" onPress={() => choose(today)} />
        {yearButton(12)}
      </Line>
    </Dialog>
  );
}
