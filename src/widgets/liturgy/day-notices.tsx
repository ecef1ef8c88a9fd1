import { router } from 'expo-router';

import { addDays, type Day } from '../../domain/day';
import { observanceOf, OBSERVANCES } from '../../domain/liturgy/observance';
import { useSetting } from '../../state/hooks';
import { useAnticipatedSunday, useCivilDay, useLiturgicalDay } from '../../state/liturgy';
import { RowCard } from '../../ui/card';
import { Row, type RowProps } from '../../ui/row';
import { OBSERVANCE_ICONS } from './observance-icons';
import { SundayReadingsRow } from './sunday-readings-row';

function useObservanceRow(when: 'Today' | 'Tomorrow', day: Day): RowProps | null {
  const { calendar } = useSetting('calendar');
  const liturgicalDay = useLiturgicalDay(day).currentData;
  const observance = liturgicalDay && observanceOf(liturgicalDay, calendar);
  if (!observance) return null;
  const { title, meaning } = OBSERVANCES[observance];
  const icon = OBSERVANCE_ICONS[observance];
  return when === 'Today'
    ? { icon, title, detail: meaning }
    : {
        icon,
        title: `Tomorrow: ${title.toLowerCase()}`,
        detail: `${liturgicalDay.title}. ${meaning}`,
      };
}

/** The fast, abstinence or holy day of today and tomorrow, and Sunday's readings on its eve. */
export function DayNotices() {
  const day = useCivilDay();
  const sunday = useAnticipatedSunday();
  const today = useObservanceRow('Today', day);
  const tomorrow = useObservanceRow('Tomorrow', addDays(day, 1));
  if (!today && !tomorrow && !sunday) return null;
  return (
    <RowCard>
      {today && <Row {...today} />}
      {tomorrow && <Row {...tomorrow} />}
      {sunday && (
        <SundayReadingsRow
          sunday={sunday}
          onOpen={(date) => router.navigate(`/readings/${date}`)}
        />
      )}
    </RowCard>
  );
}
