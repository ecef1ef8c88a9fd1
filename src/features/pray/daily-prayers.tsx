import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

import { useToday } from '../../state/hooks';
import { useLiturgicalDay } from '../../state/liturgy';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

export function DailyPrayers() {
  const styles = useStyles();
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
        <Line key={index} wrap gap={8} style={[styles.even, styles.pair]}>
          {pair.map(({ id, label, icon }) => (
            <Card key={id} style={styles.tile} onPress={() => router.navigate(`/prayers/${id}`)}>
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

const useStyles = makeStyles(({ textScale }) => ({
  even: { alignItems: 'stretch' },
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * textScale },
  tile: { flexGrow: 1, flexBasis: 72 * textScale, alignItems: 'center', paddingHorizontal: 4 },
}));
