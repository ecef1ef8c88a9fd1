import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { addDays, isDay, type Day } from '../../domain/day';
import { useToday } from '../../state/hooks';
import { IconButton } from '../../ui/button';
import { NotFound } from '../../ui/not-found';
import { ScreenFrame } from '../../ui/screen';
import { DatePicker } from '../../widgets/date-picker';
import { ReadingSizeButton } from '../../widgets/reading-size';
import { ReadingsPage } from './readings-page';

const open = (date: Day) => router.setParams({ date });

export function ReadingsScreen() {
  const { date } = useLocalSearchParams();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  if (!isDay(date)) return <NotFound what="date" />;
  return (
    <ScreenFrame
      parent="/"
      actions={
        <>
          <IconButton
            label="Previous day"
            icon={ArrowLeft}
            onPress={() => open(addDays(date, -1))}
          />
          <IconButton label="Choose a date" icon={CalendarDays} onPress={() => setPicking(true)} />
          <IconButton label="Next day" icon={ArrowRight} onPress={() => open(addDays(date, 1))} />
          <ReadingSizeButton />
        </>
      }
    >
      {/* Each date begins at the top, on its default Mass, while the bar keeps the focus. */}
      <ReadingsPage key={date} day={date} onOpen={open} />
      {picking && (
        <DatePicker value={date} today={today} onChoose={open} onClose={() => setPicking(false)} />
      )}
    </ScreenFrame>
  );
}
