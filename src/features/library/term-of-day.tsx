import { router } from 'expo-router';

import type { Day } from '../../domain/day';
import { useTermOfDayQuery } from '../../state/dictionary';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';

export function TermOfDay({ day }: { day: Day }) {
  return (
    <Loaded query={useTermOfDayQuery(day)}>
      {(entry) =>
        entry && (
          <Card onPress={() => router.navigate(`/dictionary/${entry.id}`)}>
            <Text variant="eyebrow">Word of the day</Text>
            <Text variant="heading">{entry.term}</Text>
            <Text variant="subtitle">{entry.definition}</Text>
          </Card>
        )
      }
    </Loaded>
  );
}
