import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { addDays, isDay, type Day } from '../../domain/day';
import { formatWeekdayDate } from '../../domain/day-format';
import { useToday } from '../../state/hooks';
import { useLiturgicalDay, useMasses } from '../../state/liturgy';
import { IconButton } from '../../ui/button';
import { DatePicker } from '../../widgets/date-picker';
import { NotFound } from '../../ui/not-found';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../widgets/loaded';
import { OutsideCalendar } from '../../widgets/outside-calendar';
import { SeasonLine } from '../../widgets/season-line';
import { MassReadings } from './mass-readings';

function ReadingsOfDay({ day }: { day: Day }) {
  const today = useToday();
  const liturgicalDay = useLiturgicalDay(day).currentData;
  const [picking, setPicking] = useState(false);
  const open = (date: Day) => router.setParams({ date });
  return (
    <Screen
      parent="/"
      title={liturgicalDay?.title ?? 'Readings'}
      subtitle={`${formatWeekdayDate(day)}, ${day.slice(0, 4)}`}
      actions={
        <>
          <IconButton
            label="Previous day"
            icon={ArrowLeft}
            onPress={() => open(addDays(day, -1))}
          />
          <IconButton label="Choose a date" icon={CalendarDays} onPress={() => setPicking(true)} />
          <IconButton label="Next day" icon={ArrowRight} onPress={() => open(addDays(day, 1))} />
        </>
      }
    >
      {liturgicalDay && <SeasonLine {...liturgicalDay} />}
      <Loaded query={useMasses(day)}>
        {([mass]) => (mass ? <MassReadings key={day} mass={mass} /> : <OutsideCalendar />)}
      </Loaded>
      {picking && (
        <DatePicker value={day} today={today} onChoose={open} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}

export function ReadingsScreen() {
  const { date } = useLocalSearchParams();
  return isDay(date) ? <ReadingsOfDay day={date} /> : <NotFound what="date" />;
}
