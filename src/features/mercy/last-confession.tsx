import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { formatDate } from '../../domain/day-format';
import { timeSince } from '../../domain/mercy/confession';
import { useToday } from '../../state/hooks';
import { useLastConfessionQuery } from '../../state/mercy';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/use-text-scale';
import { Loaded } from '../../widgets/loaded';
import { OpenDoor } from './open-door';

export function LastConfession() {
  const today = useToday();
  const textScale = useTextScale();
  return (
    <Loaded query={useLastConfessionQuery()}>
      {(last) => (
        <Card onPress={() => router.navigate('/mercy/confessions')}>
          <Line wrap>
            <OpenDoor />
            <Column fill gap={2} style={{ minWidth: 105 * textScale }}>
              <Text variant="eyebrow">Last confession</Text>
              <Text variant="heading">{last ? timeSince(last.day, today) : 'None recorded'}</Text>
              <Text variant="caption">
                {last ? formatDate(last.day) : 'However long it has been, the door is open.'}
              </Text>
            </Column>
            <Icon glyph={ChevronRight} tone="quiet" size={18} />
          </Line>
        </Card>
      )}
    </Loaded>
  );
}
