import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { Day } from '../domain/day';
import { describeSaint } from '../domain/library/saint';
import { useSaintsOfDay } from '../state/saints';
import { RowCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Line } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Draws nothing until it has them: a neighbour on the screen says why content is missing. */
export function SaintsOfDay({ day }: { day: Day }) {
  const saints = useSaintsOfDay(day).currentData;
  if (!saints?.[0]) return null;
  const several = saints.length > 1 || saints[0].title?.endsWith('s');
  return (
    <RowCard>
      {saints.map((saint, index) => (
        <Touchable
          key={saint.id}
          onPress={() => router.navigate(`/saints/${saint.id}`)}
          style={styles.saint}
        >
          {index === 0 && <Text variant="eyebrow">{several ? 'Saints' : 'Saint'} of the day</Text>}
          <Line>
            <Column fill gap={2}>
              <Text variant="heading">{saint.name}</Text>
              <Text variant="caption">{describeSaint(saint)}</Text>
              {saint.patronage.length > 0 && (
                <Text variant="caption">Patron of {saint.patronage[0]}</Text>
              )}
            </Column>
            <Icon glyph={ChevronRight} tone="quiet" size={18} />
          </Line>
        </Touchable>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ saint: { gap: 6, paddingVertical: 14 } });
