import { useSyncExternalStore } from 'react';
import { TextInput } from 'react-native';

import { daysBetween, isDay } from '../../src/domain/day';
import { wallClock } from '../../src/domain/moment';
import type { MovableClock } from '../movable-clock';
import { Key, Section, styles } from './parts';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const STEPS = { '−1 day': -DAY, '+1 hour': HOUR, '+1 day': DAY, '+1 week': 7 * DAY };

export function ClockSection({ clock }: { clock: MovableClock }) {
  const now = useSyncExternalStore(clock.subscribe, () => wallClock(clock.now()));

  function goTo(text: string) {
    if (isDay(text)) clock.moveBy(daysBetween(now.slice(0, 10), text) * DAY);
  }

  return (
    <Section title={`Clock: ${now.replace('T', ' ')}`}>
      {Object.entries(STEPS).map(([label, ms]) => (
        <Key key={label} label={label} onPress={() => clock.moveBy(ms)} />
      ))}
      <TextInput
        aria-label="Go to date"
        placeholder="YYYY-MM-DD"
        placeholderTextColor="#B9C2D3"
        onChangeText={goTo}
        style={[styles.control, styles.text]}
      />
      <Key label="Real time" onPress={clock.reset} />
    </Section>
  );
}
