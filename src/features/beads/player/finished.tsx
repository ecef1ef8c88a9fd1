import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import type { Devotion } from '../../../domain/prayer/devotion';
import { formatTimeSpent } from '../../../domain/prayer/stopwatch';
import { Button } from '../../../ui/button';
import { useScreenStyles } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { BeadDial } from './bead-dial';

const leave = () => (router.canDismiss() ? router.dismissAll() : router.replace('/pray'));

export function Finished({ devotion, seconds }: { devotion: Devotion; seconds: number }) {
  const styles = useScreenStyles();
  return (
    <ScrollView contentContainerStyle={[styles.column, { gap: 20 }]}>
      <BeadDial
        beads={devotion.beads}
        caption={{ eyebrow: 'Complete', title: 'Amen', counter: formatTimeSpent(seconds) }}
      />
      <Text role="status" variant="subtitle" centred>
        Your {devotion.kind === 'rosary' ? 'Rosary' : 'chaplet'} is recorded.{'\n'}Stay a moment, if
        you can.
      </Text>
      <Button
        kind="tinted"
        label="Done"
        onPress={leave}
        style={{ alignSelf: 'center', minWidth: 140 }}
      />
    </ScrollView>
  );
}
