import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Moon from 'lucide-react-native/icons/moon';

import { CALENDAR_NAMES } from '../../domain/liturgy/calendar-choice';
import { LATEST_DAY_END } from '../../domain/settings';
import { formatTime } from '../../domain/time-format';
import { useServices, useSetting } from '../../state/hooks';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ChoiceRow } from './choice-row';

const hourName = (hour: number) => (hour === 0 ? 'Midnight' : formatTime(`0${hour}:00`));

export function DaySection() {
  const { calendar } = useSetting('calendar');
  const { phone } = useServices();
  return (
    <Section title="Your day">
      <RowCard>
        <Row
          icon={ListChecks}
          title="Habits"
          detail="Add, arrange and archive"
          onPress={() => router.push('/habits')}
        />
        {phone && (
          <Row
            icon={Bell}
            title="Reminders"
            detail="For habits, novenas and plans"
            onPress={() => router.push('/settings/reminders')}
          />
        )}
        <Row
          icon={CalendarDays}
          title="Calendar"
          detail={CALENDAR_NAMES[calendar]}
          onPress={() => router.push('/settings/calendar')}
        />
        <ChoiceRow
          setting="dayEndsAt"
          icon={Moon}
          title="Day ends at"
          explanation="Prayer after midnight and before this hour counts for the day before. What you have already recorded keeps its date."
          values={Array.from({ length: LATEST_DAY_END + 1 }, (_, hour) => hour)}
          nameOf={hourName}
        />
      </RowCard>
    </Section>
  );
}
