import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';

import type { Day } from '../../domain/day';
import { formatWeekdayDate } from '../../domain/day-format';
import { isPrecept, observanceOf, OBSERVANCES } from '../../domain/liturgy/observance';
import { useHabitsQuery } from '../../state/habits';
import { useSetting, useToday } from '../../state/hooks';
import { useLiturgicalDay } from '../../state/liturgy';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ExportSuggestion } from '../../widgets/backup/export-suggestion';
import { DayNotices } from '../../widgets/liturgy/day-notices';
import { Loaded } from '../../widgets/loaded';
import { NovenasToday } from '../../widgets/novenas-today';
import { PlansToday } from '../../widgets/plans-today';
import { SaintsOfDay } from '../../widgets/saints-of-day';
import { SearchButton } from '../../widgets/search-button';
import { SeasonLine } from '../../widgets/season-line';
import { UnfinishedPrayers } from '../../widgets/unfinished-prayers';
import { DailyHabits } from './daily-habits';
import { ReadingsCard } from './readings-card';
import { usePainted } from './use-painted';

function RestOfDay({ today }: { today: Day }) {
  return (
    <>
      <DayNotices />
      <UnfinishedPrayers />
      <NovenasToday />
      <PlansToday />
      <ReadingsCard day={today} />
      <SaintsOfDay day={today} />
      <ExportSuggestion />
    </>
  );
}

export function TodayScreen() {
  const painted = usePainted();
  const today = useToday();
  const liturgicalDay = useLiturgicalDay(today).currentData;
  const { calendar } = useSetting('calendar');
  const observance = liturgicalDay ? observanceOf(liturgicalDay, calendar) : null;
  return (
    <Screen
      eyebrow={isPrecept(observance) ? OBSERVANCES[observance].title : undefined}
      title={formatWeekdayDate(today)}
      subtitle={liturgicalDay?.title}
      bar={liturgicalDay && <SeasonLine {...liturgicalDay} />}
      actions={
        <>
          <SearchButton />
          <IconButton
            label="Calendar"
            icon={CalendarDays}
            onPress={() => router.push('/calendar')}
          />
          <IconButton label="Settings" icon={Settings} onPress={() => router.push('/settings')} />
        </>
      }
    >
      {/* A new day puts away whichever earlier day was being corrected. */}
      <Loaded query={useHabitsQuery()}>
        {(habits) => <DailyHabits key={today} habits={habits} today={today} />}
      </Loaded>
      {/* This comes later, and so stands below the habits, which must not move under a thumb. */}
      {painted && <RestOfDay today={today} />}
    </Screen>
  );
}
