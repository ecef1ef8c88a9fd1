import { CALENDAR_SPAN } from '../domain/liturgy/calendar-span';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

export function OutsideCalendar() {
  const [from, to] = [CALENDAR_SPAN.first, CALENDAR_SPAN.last].map((day) => day.slice(0, 4));
  return (
    <Card>
      <Text variant="label">This date is outside the calendar</Text>
      <Text tone="quiet">
        Feasts and readings are included for the years {from} to {to}.
      </Text>
    </Card>
  );
}
