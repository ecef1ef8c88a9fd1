import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Day } from '../../domain/day';
import { describeSaint, titledName } from '../../domain/library/saint';
import type { Novena } from '../../domain/novenas/novena';
import { onDay } from '../../domain/novenas/run';
import { useToday } from '../../state/hooks';
import { useNextFeast } from '../../state/novenas';
import { useSaintQuery } from '../../state/saints';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

const whenToBegin = (begin: Day, today: Day) =>
  begin >= today
    ? `Begin ${onDay(begin, today)} to end on its eve, or pray it at any time.`
    : `The nine days before it began ${onDay(begin, today)}, but you may start at any time.`;

/** The introduction, the feast and the saint. */
export function AboutNovena({ novena, underWay }: { novena: Novena; underWay: boolean }) {
  const today = useToday();
  const dates = useNextFeast(novena.id);
  const saint = useSaintQuery(novena.saintId ?? '', { skip: !novena.saintId }).currentData;
  return (
    <>
      <Text variant="subtitle" tone="text">
        {novena.introduction}
      </Text>
      {(dates ?? saint) && (
        <RowCard>
          {dates && (
            <Row
              icon={CalendarDays}
              title={`The feast is ${onDay(dates.feast, today)}`}
              detail={underWay ? null : whenToBegin(dates.begin, today)}
            />
          )}
          {saint && (
            <Row
              icon={UserRound}
              title={titledName(saint)}
              detail={describeSaint(saint)}
              onPress={() => router.navigate(`/saints/${saint.id}`)}
            />
          )}
        </RowCard>
      )}
    </>
  );
}
