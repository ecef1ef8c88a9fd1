import { daysBetween, type Day } from '../../domain/day';
import { formatWeekdayDate } from '../../domain/day-format';
import type { LiturgicalDay } from '../../domain/liturgy/liturgical-day';
import { isPrecept, observanceOf, OBSERVANCES } from '../../domain/liturgy/observance';
import { useComingFeasts } from '../../state/calendar';
import { useSetting } from '../../state/hooks';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

export function ComingFeasts({ today, onChoose }: { today: Day; onChoose: (day: Day) => void }) {
  const { calendar } = useSetting('calendar');
  const feasts = useComingFeasts(today).data ?? [];

  function describe(feast: LiturgicalDay) {
    const days = daysBetween(today, feast.day);
    const when = `${formatWeekdayDate(feast.day)} · ${days === 1 ? 'tomorrow' : `in ${days} days`}`;
    const observance = observanceOf(feast, calendar);
    return isPrecept(observance) ? `${when}\n${OBSERVANCES[observance].title}` : when;
  }

  if (feasts.length === 0) return null;
  return (
    <Section title="Coming feasts">
      <RowCard>
        {feasts.map((feast) => (
          <Row
            key={feast.day}
            title={feast.title}
            detail={describe(feast)}
            onPress={() => onChoose(feast.day)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
