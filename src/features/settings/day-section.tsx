import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';

import { LATEST_DAY_END } from '../../domain/settings';
import { formatTime } from '../../domain/time-format';
import { useSetting } from '../../state/hooks';
import { useChangeSettingsMutation } from '../../state/settings';
import { RowCard } from '../../ui/card';
import { Choices } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

const CALENDAR_NAMES = { general: 'General Roman Calendar', us: 'United States' };

const hourName = (hour: number) => (hour === 0 ? 'Midnight' : formatTime(`0${hour}:00`));

function DayEndRow() {
  const dayEndsAt = useSetting('dayEndsAt');
  const [changeSettings] = useChangeSettingsMutation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={Moon}
        title="Day ends at"
        detail={hourName(dayEndsAt)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title="When does your day end?"
          message="Prayer after midnight and before this hour counts for the day before. What you have already recorded keeps its date."
          closeLabel="Done"
          onClose={() => setOpen(false)}
        >
          <Choices
            label="Day ends at"
            options={Array.from({ length: LATEST_DAY_END + 1 }, (_, hour) => ({
              value: hour,
              label: hourName(hour),
            }))}
            value={dayEndsAt}
            onChange={(hour) => changeSettings({ dayEndsAt: hour })}
          />
        </Dialog>
      )}
    </>
  );
}

export function DaySection() {
  const { calendar } = useSetting('calendar');
  return (
    <Section title="Your day">
      <RowCard>
        <Row
          icon={ListChecks}
          title="Habits"
          detail="Add, arrange and archive"
          onPress={() => router.push('/habits')}
        />
        <Row
          icon={CalendarDays}
          title="Calendar"
          detail={CALENDAR_NAMES[calendar]}
          onPress={() => router.push('/settings/calendar')}
        />
        <DayEndRow />
      </RowCard>
    </Section>
  );
}
