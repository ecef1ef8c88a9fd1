import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { CALENDAR_NAMES, describeTransfers } from '../../domain/liturgy/calendar-choice';
import { useSetting } from '../../state/hooks';
import { RowCard } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Row } from '../../ui/row';
import { CalendarFields, NO_NATIONAL_FEASTS } from './calendar-fields';

/** Says which calendar is followed, and opens a dialog to change it. */
export function CalendarChoiceSummary() {
  const choice = useSetting('calendar');
  const [open, setOpen] = useState(false);
  const transfers = describeTransfers(choice);
  const isGeneral = choice.calendar === 'general';
  return (
    <>
      <RowCard>
        <Row
          icon={CalendarDays}
          title={isGeneral ? CALENDAR_NAMES.general : `${CALENDAR_NAMES.us} calendar`}
          detail={isGeneral ? `${transfers}. ${NO_NATIONAL_FEASTS}.` : transfers}
          accessibilityHint="Changes the calendar"
          onPress={() => setOpen(true)}
        />
      </RowCard>
      {open && (
        <Dialog title="Your parish’s calendar" closeLabel="Done" onClose={() => setOpen(false)}>
          <CalendarFields />
        </Dialog>
      )}
    </>
  );
}
