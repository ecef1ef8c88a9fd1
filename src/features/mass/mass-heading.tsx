import { addDays, type Day } from '../../domain/day';
import { formatWeekdayDate } from '../../domain/day-format';
import type { Celebration } from '../../domain/mass/celebrations';
import { describeFeatures } from '../../domain/mass/features';
import { useToday } from '../../state/hooks';
import { useIsSaturdayEvening } from '../../state/liturgy';
import { Card, RowCard } from '../../ui/card';
import { ScreenTitle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SundayReadingsRow } from '../../widgets/liturgy/sunday-readings-row';
import { SeasonLine } from '../../widgets/season-line';

interface Props {
  day: Day;
  mass?: Celebration;
  onOpen: (day: Day) => void;
}

export function MassHeading({ day, mass, onOpen }: Props) {
  const today = useToday();
  // On Holy Saturday the only evening Mass is the Vigil.
  const offersSunday =
    useIsSaturdayEvening() && day === today && mass && !mass.features.includes('easter-vigil');
  return (
    <>
      <ScreenTitle title="Mass Guide" subtitle={`${formatWeekdayDate(day)}, ${day.slice(0, 4)}`} />
      {mass && (
        <Card>
          <SeasonLine {...mass} />
          <Text variant="heading">{mass.dayTitle}</Text>
          <Text tone="quiet">{describeFeatures(mass.features)}</Text>
        </Card>
      )}
      {offersSunday && (
        <RowCard>
          <SundayReadingsRow sunday={addDays(day, 1)} onOpen={onOpen} />
        </RowCard>
      )}
    </>
  );
}
