import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet } from 'react-native';

import { useToday } from '../../state/hooks';
import { useLiturgicalDay } from '../../state/liturgy';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/use-text-scale';

export function DailyPrayers() {
  const scale = useTextScale();
  const isEaster = useLiturgicalDay(useToday()).data?.season === 'easter';
  // In pairs, so that a narrow screen wraps them two and two.
  const pairs = [
    [
      { id: 'morning-prayer', label: 'Morning', icon: Sunrise },
      { id: 'angelus', label: isEaster ? 'Regina Caeli' : 'Angelus', icon: Bell },
    ],
    [
      { id: 'examen', label: 'Examen', icon: Sunset },
      { id: 'night-prayer', label: 'Night', icon: Moon },
    ],
  ];
  return (
    <Line wrap gap={8} style={styles.even}>
      {pairs.map((pair, index) => (
        <Line
          key={index}
          wrap
          gap={8}
          style={[styles.even, styles.pair, { flexBasis: 160 * scale }]}
        >
          {pair.map(({ id, label, icon }) => (
            <Card
              key={id}
              style={[styles.tile, { flexBasis: 72 * scale }]}
              onPress={() => router.navigate(`/prayers/${id}`)}
            >
              <Icon glyph={icon} tone="accent" />
              <Text variant="control" centred>
                {label}
              </Text>
            </Card>
          ))}
        </Line>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  even: { alignItems: 'stretch' },
  pair: { flexGrow: 1, flexShrink: 1 },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 4 },
});
