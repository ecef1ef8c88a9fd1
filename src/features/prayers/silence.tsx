import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { plural } from '../../domain/plural';
import type { Prayer } from '../../domain/prayer/prayer';
import { formatTimeSpent } from '../../domain/prayer/stopwatch';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/page-heading';
import { ScreenFrame, useScreenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useStayAwake } from '../../widgets/use-stay-awake';
import { useSilence } from './use-silence';

const RADIUS = 116;
const ROUND = 2 * Math.PI * RADIUS;

function Ring({ fraction }: { fraction: number }) {
  const { gilt, line } = useTheme().colours;
  const circle = { cx: 120, cy: 120, r: RADIUS, fill: 'none', strokeWidth: 3 };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={240} height={240}>
        <Circle {...circle} stroke={line} />
        <Circle
          {...circle}
          stroke={gilt}
          strokeLinecap="round"
          strokeDasharray={`${fraction * ROUND} ${ROUND}`}
          transform="rotate(-90 120 120)"
        />
        <Path d="M120 78v88M94 104h52" stroke={gilt} strokeWidth={4} />
      </Svg>
    </View>
  );
}

export function Silence({ prayer, length }: { prayer: Prayer; length: number }) {
  const { seconds, isOver, isPaused, setPaused, finish } = useSilence(prayer.id, length);
  useStayAwake(seconds, 60);
  const left = `${plural(Math.ceil((length - seconds) / 60), 'minute')} left`;
  const footer = isOver ? (
    <Button label="Done" onPress={finish} />
  ) : (
    <>
      <Button
        kind="tinted"
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => setPaused(!isPaused)}
      />
      <Button kind="plain" label="Finish now" onPress={finish} />
    </>
  );
  return (
    <ScreenFrame parent="/prayers" footer={footer}>
      <ScrollView contentContainerStyle={[useScreenStyles().column, styles.middle]}>
        <Ring fraction={seconds / length} />
        <PageHeading centred aria-live="polite">
          {isOver ? 'Amen' : 'Be still'}
        </PageHeading>
        <Text role="timer" variant="subtitle" centred>
          {isOver ? `${formatTimeSpent(seconds)} of silence` : left}
        </Text>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: 4 },
  ring: { alignSelf: 'center', marginBottom: 24 },
});
